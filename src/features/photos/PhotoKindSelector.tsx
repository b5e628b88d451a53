import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PHOTO_KINDS, type PhotoKind } from '../../domain/photo/photo';
import { createThemedStyles, Pressable, radii, spacing, Text } from '../../ui';

interface PhotoKindSelectorProps {
  value: PhotoKind;
  onChange: (kind: PhotoKind) => void;
}

/** A row of kinds for the camera's dark backdrop. */
export function PhotoKindSelector({ value, onChange }: PhotoKindSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('photos.photoType')} style={styles.row}>
      {PHOTO_KINDS.map((kind) => (
        <Pressable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={styles.target}
        >
          <View style={[styles.option, kind === value && styles.selectedOption]}>
            <Text weight="semibold" color={kind === value ? 'textOnTarget' : 'textOnInverse'}>
              {t(`photos.kinds.${kind}`)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  target: { flexGrow: 1, justifyContent: 'center' },
  option: { alignItems: 'center', padding: spacing.sm, borderRadius: radii.full },
  selectedOption: { backgroundColor: colors.target },
}));
