import { View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { getBoothStatus } from '../../domain/plan/booths';
import type { SearchResult } from '../../domain/search/search';
import { splitByMatches } from '../../domain/search/splitByMatches';
import { BoothBadge, createThemedStyles, radii } from '../../ui';

const OUTLINE_OFFSET = 3;

interface ExhibitorBoothBadgeProps {
  exhibitor: Exhibitor;
  terms: SearchResult['terms'];
}

/** Outlined when `terms` match a digit of the booth code; a letter alone matches most booths. */
export function ExhibitorBoothBadge({ exhibitor, terms }: ExhibitorBoothBadgeProps) {
  const styles = useStyles();
  const { hallName, boothCode } = exhibitor;
  const isHighlighted = splitByMatches(boothCode, terms).some(
    ({ text, isMatch }) => isMatch && /\d/.test(text),
  );
  return (
    <View>
      <BoothBadge
        hall={hallName}
        booth={boothCode}
        status={getBoothStatus({ exhibitors: [exhibitor] })}
      />
      {isHighlighted && <View style={styles.outline} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    inset: -OUTLINE_OFFSET,
    borderWidth: 2,
    borderRadius: radii.badge + OUTLINE_OFFSET,
    borderColor: colors.accent,
  },
}));
