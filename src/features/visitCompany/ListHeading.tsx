import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing, Text } from '../../ui';

export function ListHeading({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="footnote"
      weight="semibold"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingHorizontal: SCREEN_MARGIN },
});
