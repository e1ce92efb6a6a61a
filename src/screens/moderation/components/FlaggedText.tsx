import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/useTheme';

type FlaggedTextProps = Omit<TextProps, 'children'> & { text: string; passages: readonly string[] };

/** Returns parts that alternate between plain text (even indexes) and a passage (odd indexes). */
function splitAtPassages(text: string, passages: readonly string[]): string[] {
  if (passages.length === 0) return [text];
  const alternatives = [...passages]
    .sort((first, second) => second.length - first.length)
    .map((passage) => passage.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return text.split(new RegExp(`(${alternatives.join('|')})`));
}

/** Text with the passages that matched a risk keyword marked. */
export function FlaggedText({ text, passages, ...textProps }: FlaggedTextProps) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitAtPassages(text, passages).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} style={styles.passage}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  passage: {
    color: tones.warning.foreground,
    backgroundColor: tones.warning.background,
    fontWeight: '600',
  },
}));
