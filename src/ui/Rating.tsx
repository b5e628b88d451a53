import { StyleSheet, View } from 'react-native';

import { Pressable } from './Pressable';
import { StarIcon } from './StarIcon';
import { spacing } from './tokens';

const STAR_COUNTS = [1, 2, 3, 4, 5] as const;
type StarCount = (typeof STAR_COUNTS)[number];

interface RatingProps {
  value: number | null;
  /** The accessible name. */
  label: string;
}

export function Rating({ value, label }: RatingProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {STAR_COUNTS.map((starCount) => (
        <StarIcon key={starCount} size={16} isFilled={starCount <= (value ?? 0)} />
      ))}
    </View>
  );
}

interface RatingInputProps extends RatingProps {
  getStarLabel: (starCount: StarCount) => string;
  /** Receives null when the user presses the current value again. */
  onChange: (value: StarCount | null) => void;
}

export function RatingInput({ value, label, getStarLabel, onChange }: RatingInputProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.input}>
      {STAR_COUNTS.map((starCount) => (
        <Pressable
          key={starCount}
          role="radio"
          aria-label={getStarLabel(starCount)}
          aria-checked={starCount === value}
          onPress={() => onChange(starCount === value ? null : starCount)}
          style={styles.starButton}
        >
          <StarIcon size={28} isFilled={starCount <= (value ?? 0)} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: spacing.xxs },
  // The negative margin aligns the first star, not its touch target, with adjacent text.
  input: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  starButton: { alignItems: 'center', justifyContent: 'center' },
});
