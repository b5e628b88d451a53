import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Language } from '../../domain/language/language';
import {
  Chip,
  createThemedStyles,
  IconButton,
  Screen,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '../../ui';
import { calculateFontSize, LINE_HEIGHT_RATIO } from './calculateFontSize';

interface FullScreenTextProps {
  title: string;
  text: string;
  language: Language;
  /** `text` in the user's language. It is never flipped, and is omitted when equal to `text`. */
  caption: string;
  /** A control beside the caption. */
  captionAction?: ReactNode;
  /** Applies the bottom safe-area inset. */
  footer: ReactNode;
  onClose: () => void;
}

/** Presents `text` in large type, which can be flipped toward a person across a table. */
export function FullScreenText({
  title,
  text,
  language,
  caption,
  captionAction,
  footer,
  onClose,
}: FullScreenTextProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isFlipped, setIsFlipped] = useState(false);
  const [area, setArea] = useState(0);
  const fontSize = calculateFontSize(text, language, area);

  return (
    <Screen footer={footer} style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <Text role="heading" weight="semibold" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        <Chip
          icon={RotateCw}
          label={t('common.flip')}
          isSelected={isFlipped}
          onPress={() => setIsFlipped(!isFlipped)}
        />
      </View>
      <View
        style={[styles.fill, isFlipped && styles.flipped]}
        onLayout={({ nativeEvent: { layout } }) => setArea(layout.width * layout.height)}
      >
        <ScrollView key={text} tabIndex={0} contentContainerStyle={styles.content}>
          <Text
            weight="semibold"
            language={language}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          >
            {text}
          </Text>
        </ScrollView>
      </View>
      <View style={styles.captionRow}>
        {caption !== text && (
          <Text color="textSecondary" numberOfLines={3} style={styles.fill}>
            {caption}
          </Text>
        )}
        {captionAction}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: SCREEN_MARGIN,
  },
  fill: { flex: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: SCREEN_MARGIN,
    paddingLeft: spacing.xl,
  },
}));
