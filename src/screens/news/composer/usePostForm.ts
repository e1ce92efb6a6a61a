import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDeleteImageFiles } from '@/components/media/useDraftImages';
import { useFormAutosave } from '@/hooks/useFormAutosave';
import { createIdempotencyKey } from '@/lib/api/idempotency';
import type { NewsPost } from '@/lib/api/news';
import { imageListSchema, toDraftImages } from '@/lib/draftImages';
import { NEW_POST_KEY, usePostDraft } from '@/state/newsDrafts';

import { postTextSchema } from '../newsRules';

const postFormSchema = z.object({ text: postTextSchema, images: imageListSchema });

/** The composer's form, which is saved as a draft while it differs from its initial values. */
export function usePostForm(editedPost: NewsPost | undefined) {
  const [draft, setDraft] = usePostDraft(editedPost?.id ?? NEW_POST_KEY);
  const deleteImageFiles = useDeleteImageFiles();
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== undefined);
  const [idempotencyKey, setIdempotencyKey] = useState(
    draft?.idempotencyKey ?? createIdempotencyKey,
  );
  const initialValues = {
    text: editedPost?.text ?? '',
    images: toDraftImages(editedPost?.imageUrls ?? []),
  };
  const form = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: draft ? { text: draft.text, images: draft.images } : initialValues,
  });

  function isUnchanged({ text, images } = form.getValues()): boolean {
    return JSON.stringify({ text, images }) === JSON.stringify(initialValues);
  }

  const autosave = useFormAutosave(form, ({ text, images }) => {
    setDraft(isUnchanged({ text, images }) ? undefined : { text, images, idempotencyKey });
  });

  function deleteDraft() {
    deleteImageFiles(form.getValues('images'));
    setDraft(undefined);
  }

  return {
    form,
    idempotencyKey,
    hasDraft: draft !== undefined,
    isDraftRestored,
    isUnchanged,
    saveDraft: autosave.saveNow,
    /** For a submitted post: deletes the draft and stops saving. */
    finishDraft() {
      autosave.stopSaving();
      deleteDraft();
    },
    discardDraft() {
      deleteDraft();
      form.reset(initialValues);
      setIdempotencyKey(createIdempotencyKey());
      setIsDraftRestored(false);
    },
    /** Keeps the form's values as an edit of the post that an earlier, unanswered submission created. */
    moveDraftToPost(postId: string) {
      autosave.stopSaving();
      setDraft({ ...form.getValues(), idempotencyKey }, postId);
      setDraft(undefined);
    },
  };
}
