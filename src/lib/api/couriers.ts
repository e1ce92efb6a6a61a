import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { LocalFile } from '@/adapters/upload';

import { api, type Schemas } from './client';

export type CourierPoint = Schemas['CourierPoint'];
export type CourierPointInput = Schemas['CourierPointInput'];
export type CourierPointType = Schemas['CourierPointType'];
export type CourierImportReport = Schemas['CourierImportReport'];

export interface CourierImport {
  file: LocalFile;
  datum: Schemas['CourierFileDatum'];
  encoding: Schemas['CourierFileEncoding'];
}

const UPLOAD_TIMEOUT_MS = 60_000;
const BYTE_ORDER_MARK = '\uFEFF';

const directoryQuery = queryOptions({
  queryKey: ['courier-points'],
  queryFn: async ({ signal }) => (await api.get('/courier-points', { signal })).items,
  meta: { persist: true, isAccountIndependent: true },
});

/** The whole directory in pinyin order. The request carries no position. */
export function useCourierPoints() {
  return useQuery(directoryQuery);
}

/** `data` is null when the directory has no such point. */
export function useCourierPoint(pointId: string) {
  return useQuery({
    ...directoryQuery,
    select: (points) => points.find((point) => point.id === pointId) ?? null,
  });
}

/** Stays pending until the directory has reloaded, so the next screen shows the change. */
function useDirectoryMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(directoryQuery),
  });
}

/** Edits the point with `pointId`, or creates one. */
export function useSaveCourierPoint(pointId: string | undefined) {
  return useDirectoryMutation((body: CourierPointInput) =>
    pointId
      ? api.put('/courier-points/{id}', { path: { id: pointId }, body })
      : api.post('/courier-points', { body }),
  );
}

export function useDeleteCourierPoint() {
  return useDirectoryMutation((id: string) => api.delete('/courier-points/{id}', { path: { id } }));
}

function useImportRequest(route: '/courier-points/import' | '/courier-points/import-preview') {
  const { upload } = useAdapters();
  return async ({ file, datum, encoding }: CourierImport) =>
    api.post(route, {
      query: { datum, encoding },
      body: await upload.createFormData(file),
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
}

export function useCourierImportPreview(courierImport: CourierImport | null) {
  const requestPreview = useImportRequest('/courier-points/import-preview');
  return useQuery({
    queryKey: ['courier-import-preview', courierImport],
    queryFn: courierImport ? () => requestPreview(courierImport) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportCourierPoints() {
  return useDirectoryMutation(useImportRequest('/courier-points/import'));
}

export function useShareCourierTemplate() {
  const { fileSharing } = useAdapters();
  return useMutation({
    async mutationFn(name: string) {
      // The HTTP client removes the byte order mark, without which Excel misreads UTF-8.
      const text = BYTE_ORDER_MARK + (await api.get('/courier-points/import-template'));
      await fileSharing.shareTextFile({ name, mimeType: 'text/csv', text });
    },
  });
}
