import { i18n } from '@/locales/i18n';

/** Adds `preset` to the end of `reason`, unless `reason` already contains it. */
export function appendPreset(reason: string, preset: string): string {
  if (reason.includes(preset)) return reason;
  return [reason.trim(), preset].filter(Boolean).join(i18n.t('common:reason.presetSeparator'));
}
