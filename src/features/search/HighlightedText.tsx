import { Text as NativeText } from 'react-native';

import { splitByMatches } from '../../domain/search/splitByMatches';
import { createThemedStyles, Text, type TextProps } from '../../ui';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  terms: readonly string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  // A nested NativeText inherits the font of the enclosing Text.
  return (
    <Text {...textProps}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ match: { color: colors.accent } }));
