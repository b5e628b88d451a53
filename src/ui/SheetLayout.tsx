import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SCREEN_MARGIN, spacing } from './tokens';

/** Minimum distance between the top safe-area inset and the sheet. */
const TOP_CLEARANCE = 56;

interface SheetLayoutProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  title: string;
  closeLabel: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** Content of a `fitToContents` form sheet. The system moves the sheet above the keyboard. */
export function SheetLayout({
  title,
  closeLabel,
  onClose,
  footer,
  contentContainerStyle,
  children,
}: SheetLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE - keyboardHeight;
  // iOS adds the bottom safe-area inset to a sheet's height itself.
  const bottomInset = Platform.OS === 'ios' || keyboardHeight > 0 ? 0 : insets.bottom;
  const paddingBottom = Math.max(bottomInset, spacing.md);

  // If this view is flattened, react-native-screens stretches the ScrollView over the whole sheet.
  return (
    <View collapsable={false} style={[styles.sheet, { maxHeight, paddingBottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} variant="neutral" label={closeLabel} onPress={() => onClose()} />
      </View>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentContainerStyle]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: { backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: SCREEN_MARGIN },
}));
