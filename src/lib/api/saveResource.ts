import { hasErrorCode } from './errors';

type ResourceRequests<Resource> = {
  create: () => Promise<Resource>;
  update: (id: string) => Promise<Resource>;
};

/**
 * Updates the resource `id`, or creates one when `id` is undefined. If an earlier create succeeded
 * without its response arriving and the form has changed since, updates the created resource.
 */
export async function saveResource<Resource>(
  id: string | undefined,
  { create, update }: ResourceRequests<Resource>,
): Promise<Resource> {
  if (id) return update(id);
  try {
    return await create();
  } catch (error) {
    if (hasErrorCode(error, 'idempotency_key_reused') && error.resourceId)
      return update(error.resourceId);
    throw error;
  }
}
