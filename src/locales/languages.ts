export type Language = 'zh-CN' | 'en';

/** Returns the first supported language among the device's ISO 639 codes; Chinese by default. */
export function selectLanguage(deviceLanguageCodes: (string | null)[]): Language {
  const code = deviceLanguageCodes.find((candidate) => candidate === 'zh' || candidate === 'en');
  return code === 'en' ? 'en' : 'zh-CN';
}
