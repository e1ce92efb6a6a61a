import { createDeviceStore } from './createDeviceStore';

interface GuestAcceptance {
  version: string;
  acceptedAt: string;
  /** True once an account has signed in after this acceptance. */
  isTransferred: boolean;
}

export const useGuestTerms = createDeviceStore<{ acceptance: GuestAcceptance | null }>(
  'guest-terms',
  { acceptance: null },
);

/** Writes to the device first, so that a failed write rejects and leaves the gate open. */
export async function saveGuestAcceptance(version: string): Promise<void> {
  const acceptedAt = new Date().toISOString();
  const state = { acceptance: { version, acceptedAt, isTransferred: false } };
  const { name, storage } = useGuestTerms.persist.getOptions();
  await storage?.setItem(name ?? '', { state, version: 0 });
  useGuestTerms.setState(state);
}

/** Returns the version that the guest accepted, to the first caller only. */
export function takeTransferableVersion(): string | null {
  const { acceptance } = useGuestTerms.getState();
  if (!acceptance || acceptance.isTransferred) return null;
  useGuestTerms.setState({ acceptance: { ...acceptance, isTransferred: true } });
  return acceptance.version;
}
