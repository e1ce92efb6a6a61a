import { randomUUID } from 'expo-crypto';

/** Store the key with the draft or cart until the request succeeds, so that retries reuse it. */
export function createIdempotencyKey(): string {
  return randomUUID();
}
