import { en } from '@/locales/en/resources';
import { selectLanguage } from '@/locales/languages';
import { zhCN } from '@/locales/zh-CN/resources';

/** Lists each key with its placeholders. Plural forms, which differ by language, count as one. */
function listMessages(resources: object, prefix = ''): string[] {
  return Object.entries(resources).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listMessages(value, `${prefix}${key}.`);
    if (key.endsWith('_one')) return [];
    const placeholders = [...new Set(value.match(/\{\{\w+/g))].sort();
    return `${prefix}${key.replace(/_other$/, '')} ${placeholders.join(' ')}`;
  });
}

test('Chinese and English have the same keys and placeholders', () => {
  expect(listMessages(zhCN).sort()).toEqual(listMessages(en).sort());
});

test.each([
  [['zh', 'en'], 'zh-CN'],
  [['en', 'zh'], 'en'],
  [['fr', 'en'], 'en'],
  [['fr'], 'zh-CN'],
])('device languages %j select %s', (deviceLanguageCodes, expected) => {
  expect(selectLanguage(deviceLanguageCodes)).toBe(expected);
});
