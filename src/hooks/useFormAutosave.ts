import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

const AUTOSAVE_DELAY_MS = 400;

/** Calls `saveValues` shortly after each change of `form`, and at once when the screen or the app is left. */
export function useFormAutosave<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
  saveValues: (values: Values) => void,
) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStopped = useRef(false);

  function saveNow(): void {
    clearTimeout(timer.current);
    timer.current = undefined;
    if (!isStopped.current) saveValues(form.getValues());
  }

  function stopSaving(): void {
    isStopped.current = true;
  }

  const savePendingChange = useEffectEvent(() => {
    if (timer.current !== undefined) saveNow();
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer.current);
        timer.current = setTimeout(() => savePendingChange(), AUTOSAVE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', () => savePendingChange());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      savePendingChange();
    };
  }, [form]);

  return { saveNow, stopSaving };
}
