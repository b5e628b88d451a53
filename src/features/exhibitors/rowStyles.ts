import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '../../ui';

/** Shared by ExhibitorRow and its skeleton, so that loading causes no layout shift. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailsText: { flex: 1 },
  toggle: { paddingLeft: spacing.md, paddingRight: SCREEN_MARGIN },
});
