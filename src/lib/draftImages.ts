import { differenceInDays } from 'date-fns';
import { z } from 'zod';

import { i18n } from '@/locales/i18n';

/** The server deletes an unreferenced upload after 7 days; one day is a margin for clock skew. */
const UPLOAD_LIFETIME_DAYS = 6;

const draftImageSchema = z.object({
  /** The picker's temporary file. Present until its compressed local copy replaces it. */
  picked: z.object({ id: z.string(), uri: z.string() }).optional(),
  /** The photo adapter's name for the local copy. Absent for an image that is already published. */
  fileName: z.string().optional(),
  /** The media path. Absent until the upload succeeds. */
  url: z.string().optional(),
  uploadedAt: z.number().optional(),
});

/** The value of one image in a form. It is plain JSON, so it can be saved in a draft. */
export type DraftImage = z.infer<typeof draftImageSchema>;

export function getDraftImageKey(image: DraftImage): string {
  return image.picked?.id ?? image.fileName ?? image.url ?? '';
}

/** Returns the local file names of the images at any depth of `storedValue`, such as a list of drafts. */
export function findImageFileNames(storedValue: unknown): string[] {
  if (typeof storedValue !== 'object' || storedValue === null) return [];
  const fileName = draftImageSchema.safeParse(storedValue).data?.fileName;
  return fileName ? [fileName] : Object.values(storedValue).flatMap(findImageFileNames);
}

/** Converts published images to the value of an image field. Absent URLs are skipped. */
export function toDraftImages(urls: readonly (string | undefined)[]): DraftImage[] {
  return urls.flatMap((url) => (url ? [{ url }] : []));
}

export function needsUpload({ url, uploadedAt }: DraftImage, now = Date.now()): boolean {
  return (
    url === undefined ||
    (uploadedAt !== undefined && differenceInDays(now, uploadedAt) >= UPLOAD_LIFETIME_DAYS)
  );
}

/** For ImageUploadGrid. Outputs the media paths, and fails while any image is not uploaded. */
export const imageListSchema = z
  .array(draftImageSchema)
  .refine((images) => !images.some((image) => needsUpload(image)), {
    error: () => i18n.t('media:upload.incomplete'),
  })
  .transform((images) => images.flatMap((image) => image.url ?? []));

/** For SingleImageField, whose value is a list of at most one image. Outputs its path or undefined. */
export const singleImageSchema = imageListSchema.transform((urls) => urls.at(0));
