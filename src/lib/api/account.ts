import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';
import { findImageFileNames } from '@/lib/draftImages';
import { deleteAccountValues } from '@/state/accountStore';
import { endSession, updateSessionUser, useSession } from '@/state/session';

import { api, type Schemas } from './client';

export const accountQueryKey = ['account'];

/** Keeps the session's user (roles, profile, consents) in step with the server. */
export function useAccountSync() {
  return useQuery({
    queryKey: accountQueryKey,
    queryFn: async ({ signal }) => {
      const account = await api.get('/me', { signal });
      updateSessionUser(account);
      return account;
    },
    enabled: useSession((session) => session.token !== null),
    meta: { topics: ['account', 'profile'] },
  });
}

/** A mutation whose response is the updated account, which replaces the session's user. */
export function useAccountMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Schemas['Account']>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (account) => {
      // A GET /me that started before the write would restore the old values.
      await queryClient.cancelQueries({ queryKey: accountQueryKey });
      updateSessionUser(account);
    },
  });
}

/** Binds this installation to the session. As a query, it is repeated until it has succeeded. */
export function usePushTokenRegistration(): void {
  const { pushToken } = useAdapters();
  useQuery({
    queryKey: ['push-token'],
    queryFn: async ({ signal }) => {
      const body = await pushToken.getPushToken();
      await api.put('/me/push-token', { body, signal });
      return body;
    },
    enabled: useSession((session) => session.token !== null),
    staleTime: Infinity,
  });
}

export function useUpdateProfile() {
  return useAccountMutation((body: Schemas['ProfileRequest']) => api.put('/me/profile', { body }));
}

export function useWithdrawProfileChange() {
  return useAccountMutation(() => api.delete('/me/profile-change'));
}

export function useSignOutOtherDevices() {
  return useMutation({ mutationFn: () => api.delete('/me/other-sessions') });
}

export function useRequestPhoneChangeCodes() {
  return useMutation({
    mutationFn: (newPhone: string) => api.post('/me/phone-change/codes', { body: { newPhone } }),
  });
}

export function useChangePhone() {
  return useAccountMutation((body: Schemas['PhoneChangeRequest']) =>
    api.post('/me/phone-change', { body }),
  );
}

/** Downloads everything stored about the account and offers it through the share sheet. */
export function useExportAccountData() {
  const { fileSharing } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const accountExport = await api.get('/me/export');
      await fileSharing.shareTextFile({
        name: 'zhenhao-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(accountExport, null, 2),
      });
    },
  });
}

export function useDeletionPreview() {
  return useQuery({
    queryKey: ['deletion-preview'],
    queryFn: ({ signal }) => api.get('/me/deletion-preview', { signal }),
    gcTime: 0,
    meta: { topics: ['order'] },
  });
}

/** Requests deletion, signs out, and removes the account's drafts and carts from the device. */
export function useRequestAccountDeletion(
  accountId: string,
  onRequested: (schedule: Schemas['DeletionSchedule']) => void,
) {
  const { photos } = useAdapters();
  return useMutation({
    mutationFn: () => api.post('/me/deletion-request'),
    onSuccess: (schedule) => {
      onRequested(schedule);
      endSession();
      const deletedValues = deleteAccountValues(accountId);
      for (const fileName of findImageFileNames(deletedValues)) photos.deletePhoto(fileName);
    },
  });
}
