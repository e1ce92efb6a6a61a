import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/useTheme';
import { splitByMatches } from '@/lib/searchMatches';

type HighlightedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  query: string | undefined;
};

export function HighlightedText({ text, query, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  if (!query) return <Text {...props}>{text}</Text>;
  return (
    <Text {...props}>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.accent, backgroundColor: colors.accentSoft, fontWeight: '600' },
}));
