import { test } from '../support/browser/fixtures';
import { removeMap, setLocationState } from '../support/browser/geography';
import { selectText, t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { CSV_HEADER } from '../support/courierFixtures';
import { createUser } from '../support/testApi';

const MISSING_ID = '00000000-0000-7000-8000-000000000000';

const signInModerator = () => createUser({ phone: '13800000009' });

test('directory and detail', async ({ app }) => {
  await app.open('couriers');
  await app.captureWithText(/安能物流/, 'permission-reason');

  await app.pressControl(t('couriers:location.allow'));
  await app.captureWithText(t('couriers:location.sortedByDistance'), 'by-distance');

  await app.setOnline(false);
  await app.capture('offline');
  await app.setOnline(true);

  await app.getByRole('searchbox', t('couriers:directory.search')).fill('码头');
  await app.captureWithText(t('couriers:directory.noMatch'), 'no-match');

  await app.getByRole('searchbox', t('couriers:directory.search')).fill('顺丰');
  await app.pressControl(/顺丰速运/);
  await app.captureWithText(t('couriers:detail.reminder'), 'default');

  await app.pressControl(t('map:navigation.action'));
  await app.capture('navigation');
});

for (const [state, banner, location] of [
  ['denied', 'denied', { permission: 'blocked' }],
  ['no-position', 'unavailable', { permission: 'granted', position: null }],
] as const) {
  test(`directory ${state}`, async ({ app, page }) => {
    await setLocationState(page, location);
    await app.open('couriers');
    await app.captureWithText(t(`couriers:location.${banner}`), state);
  });
}

test('directory loading', async ({ app }) => {
  await app.holdRequests('/courier-points');
  await app.open('couriers');
  await app.captureWithText(t('couriers:directory.title'), 'loading');
});

test('directory error', async ({ app }) => {
  await app.failRequests('/courier-points');
  await app.open('couriers');
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('directory empty', async ({ app }) => {
  await app.stubRequests('/courier-points', { items: [], nextCursor: null });
  await app.open('couriers', { user: await signInModerator() });
  await app.captureWithText(t('couriers:directory.empty'), 'empty');
});

test('detail removed', async ({ app }) => {
  await app.open(`couriers/${MISSING_ID}`);
  await app.captureWithText(t('couriers:detail.removed'), 'removed');
});

test('detail loading', async ({ app }) => {
  await app.holdRequests('/courier-points');
  await app.open(`couriers/${MISSING_ID}`);
  await app.captureWithText(t('couriers:detail.title'), 'loading');
});

test('editor and map picker', async ({ app, page }) => {
  await setLocationState(page, { promptAnswer: 'blocked' });
  await app.open('couriers', { user: await signInModerator() });
  await app.pressControl(/安能物流/);
  await app.capture('moderator');

  await app.pressControl(t('couriers:editor.delete'));
  await app.captureWithText(t('couriers:editor.deleteMessage'), 'delete');
  await app.pressControl(t('common:actions.cancel'));

  await app.pressControl(t('couriers:editor.editTitle'));
  await app.capture('edit');

  await app.pressControl(t('map:field.change'));
  await app.capture('map-picker');

  await app.pressControl(t('map:picker.useMyLocation'));
  await app.capture('map-picker-denied');
});

test('editor without a map', async ({ app, page }) => {
  await removeMap(page);
  await app.open('couriers/edit', { user: await signInModerator() });
  await app.pressControl(t('common:actions.save'));
  await app.capture('invalid');

  await app.pressControl(new RegExp(`^${t('couriers:fields.location')}`));
  await app.capture('no-map');

  await app.pressControl(t('map:picker.useMyLocation'));
  await app.capture('no-map-located');
});

async function chooseFile(app: PreviewApp, controlLabel: string, content: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(new RegExp(controlLabel));
  await (
    await fileChooser
  ).setFiles({ name: '快递网点.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('import', async ({ app }) => {
  const validRows = [
    '京东快递 利济路站,快递,利济北路 120 号,08:00-20:00,950616,30.8672,120.2471',
    '百世快运 晟舍网点,物流,晟舍新街西路 8 号,08:00-18:00,,30.8402,120.2519',
    '菜鸟驿站 富民小区店,驿站,富民小区南门旁,08:00-22:00,0572-3000302,30.8547,120.2416',
  ].join('\n');
  const invalidRows =
    '中通快运,货车,阿祥路 9 号,,,30.87,120.22\n邮政驿站,驿站,人民路 5 号,,1.38E+10,120.25,30.87';
  await app.open('couriers/import', { user: await signInModerator() });
  await app.captureWithText(t('couriers:import.guideTitle'), 'start');

  await chooseFile(app, t('couriers:import.chooseFile'), '名称,类型,地址\n');
  await app.captureWithText(
    selectText({ 'zh-CN': '表头缺少', en: 'The header lacks' }),
    'unusable-file',
  );

  await chooseFile(
    app,
    t('couriers:import.changeFile'),
    `${CSV_HEADER}${validRows}\n${invalidRows}`,
  );
  await app.captureWithText(t('couriers:import.rowNumber', { rowNumber: 5 }), 'row-errors');

  await chooseFile(app, t('couriers:import.changeFile'), CSV_HEADER + validRows);
  await app.captureWithText('京东快递', 'preview');

  await app.pressControl(new RegExp(`^${t('couriers:import.datum')}`));
  await app.capture('datum');
});
