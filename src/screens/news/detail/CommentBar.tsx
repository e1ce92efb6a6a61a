import { useNavigation } from '@react-navigation/native';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useCreateComment } from '@/lib/api/comments';
import { getErrorMessage } from '@/lib/api/errors';
import { createIdempotencyKey } from '@/lib/api/idempotency';
import { countCharacters } from '@/lib/text';
import { useCommentDraft } from '@/state/newsDrafts';

import { commentTextSchema, MAX_COMMENT_LENGTH } from '../newsRules';

/** The counter appears only near the limit. */
const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH - 50;
const MAX_VISIBLE_LINES = 4;

type CommentInputProps = { postId: string; inputRef: Ref<TextInput> };

export function CommentBar({ isSignedIn, ...props }: CommentInputProps & { isSignedIn: boolean }) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  if (isSignedIn) return <CommentInput {...props} />;
  return (
    <Button
      variant="tinted"
      icon="chatbubble-outline"
      label={t('comments.signIn')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

function CommentInput({ postId, inputRef }: CommentInputProps) {
  const { t } = useTranslation(['news', 'common']);
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const creation = useCreateComment(postId);
  const [draft, setDraft] = useCommentDraft(postId);
  const characterCount = countCharacters(draft?.text ?? '');
  const validation = commentTextSchema.safeParse(draft?.text ?? '');
  const validationMessage = characterCount > 0 ? validation.error?.issues[0]?.message : undefined;
  const errorMessage =
    validationMessage ?? (creation.error ? getErrorMessage(creation.error) : undefined);
  useAnnouncement(errorMessage);

  // A retry of the same text reuses its key; changed text is another comment.
  function changeText(text: string) {
    creation.reset();
    setDraft(text ? { text, idempotencyKey: createIdempotencyKey() } : undefined);
  }

  function finishDraft() {
    setDraft(undefined);
    showToast(t('review.submitted'));
  }

  function sendComment() {
    if (!draft || !validation.success) return;
    Keyboard.dismiss();
    // `mutateAsync` also deletes the draft when the user leaves before the answer.
    creation
      .mutateAsync({ text: validation.data, idempotencyKey: draft.idempotencyKey })
      .then(finishDraft, () => undefined);
  }

  return (
    <>
      <View style={styles.row}>
        <TextInput
          multiline
          numberOfLines={draft ? MAX_VISIBLE_LINES : 1}
          ref={inputRef}
          aria-label={t('comments.inputLabel')}
          placeholder={t('comments.placeholder')}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          readOnly={creation.isPending}
          value={draft?.text ?? ''}
          onChangeText={changeText}
          style={styles.input}
        />
        <Button
          label={t('comments.send')}
          disabled={!validation.success || !isOnline}
          loading={creation.isPending}
          onPress={sendComment}
        />
      </View>
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : (
        characterCount > COUNTER_THRESHOLD && (
          <Text variant="caption" color="textMuted">
            {characterCount}/{MAX_COMMENT_LENGTH}
          </Text>
        )
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontSize: 16,
    lineHeight: 24,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
