import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android refuses the wake lock while no activity is attached; the caller works without it.
function ignoreFailure(): void {}

/** Keeps the screen on until the result is called. Each `tag` holds a lock of its own. */
export function keepScreenAwake(tag: string): () => void {
  activateKeepAwakeAsync(tag).catch(ignoreFailure);
  return () => void deactivateKeepAwake(tag).catch(ignoreFailure);
}
