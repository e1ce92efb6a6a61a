import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';
import { removeMap, setLocationState } from '../support/browser/geography';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { CSV_HEADER } from '../support/courierFixtures';
import { createUser } from '../support/testApi';

const signInModerator = () => createUser({ phone: '13800000009' });

test('directory and detail', async ({ app }) => {
  await app.open('couriers');
  await expect(app.getByText(/安能物流/)).toBeVisible();
  await app.capture('permission-reason');

  await app.pressControl('开启定位');
  await expect(app.getByText(/由近到远/)).toBeVisible();
  await app.capture('by-distance');

  await app.setOnline(false);
  await app.capture('offline');
  await app.setOnline(true);

  await app.getByRole('searchbox', '搜网点名称或地址').fill('京东');
  await app.capture('no-match');

  await app.getByRole('searchbox', '搜网点名称或地址').fill('顺丰');
  await app.pressControl(/顺丰速运/);
  await expect(app.getByText('网点详情')).toBeVisible();
  await app.capture('default');

  await app.pressControl('导航');
  await app.capture('navigation');
});

for (const [state, location] of [
  ['denied', { permission: 'blocked' }],
  ['no-position', { permission: 'granted', position: null }],
] as const) {
  test(`directory ${state}`, async ({ app, page }) => {
    await setLocationState(page, location);
    await app.open('couriers');
    await expect(app.getByText(/按名称排列/)).toBeVisible();
    await app.capture(state);
  });
}

test('directory loading', async ({ app }) => {
  await app.holdRequests('/courier-points');
  await app.open('couriers');
  await expect(app.getByText('快递网点')).toBeVisible();
  await app.capture('loading');
});

test('directory error', async ({ app }) => {
  await app.failRequests('/courier-points');
  await app.open('couriers');
  await expect(app.getByRole('button', '重试')).toBeVisible();
  await app.capture('error');
});

test('directory empty', async ({ app }) => {
  await app.stubRequests('/courier-points', { items: [], nextCursor: null });
  await app.open('couriers', { user: await signInModerator() });
  await expect(app.getByText('还没有网点')).toBeVisible();
  await app.capture('empty');
});

test('detail removed', async ({ app }) => {
  await app.open('couriers/00000000-0000-7000-8000-000000000000');
  await expect(app.getByText(/已不在目录里/)).toBeVisible();
  await app.capture('removed');
});

test('editor and map picker', async ({ app, page }) => {
  await setLocationState(page, { promptAnswer: 'blocked' });
  await app.open('couriers', { user: await signInModerator() });
  await app.pressControl(/安能物流/);
  await app.capture('moderator');

  await app.pressControl('编辑网点');
  await app.capture('edit');

  await app.pressControl('更改位置');
  await app.capture('map-picker');

  await app.pressControl('使用我的位置');
  await app.capture('map-picker-denied');
});

test('editor without a map', async ({ app, page }) => {
  await removeMap(page);
  await app.open('couriers/edit', { user: await signInModerator() });
  await app.pressControl('保存');
  await app.capture('invalid');

  await app.pressControl(/^位置/);
  await app.capture('no-map');

  await app.pressControl('使用我的位置');
  await app.capture('no-map-located');
});

async function chooseFile(app: PreviewApp, page: Page, control: RegExp, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl(control);
  await (
    await fileChooser
  ).setFiles({ name: '快递网点.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('import', async ({ app, page }) => {
  const validRows = [
    '京东快递 利济路站,快递,利济北路 120 号,08:00-20:00,950616,30.8672,120.2471',
    '百世快运 晟舍网点,物流,晟舍新街西路 8 号,08:00-18:00,,30.8402,120.2519',
    '菜鸟驿站 富民小区店,驿站,富民小区南门旁,08:00-22:00,0572-3000302,30.8547,120.2416',
  ].join('\n');
  const invalidRows =
    '中通快运,货车,阿祥路 9 号,,,30.87,120.22\n邮政驿站,驿站,人民路 5 号,,1.38E+10,120.25,30.87';
  await app.open('couriers/import', { user: await signInModerator() });
  await expect(app.getByText('准备文件')).toBeVisible();
  await app.capture('start');

  await chooseFile(app, page, /选择 CSV/, '名称,类型,地址\n');
  await expect(app.getByText(/表头缺少/)).toBeVisible();
  await app.capture('unusable-file');

  await chooseFile(app, page, /更换/, `${CSV_HEADER}${validRows}\n${invalidRows}`);
  await expect(app.getByText('第 5 行')).toBeVisible();
  await app.capture('row-errors');

  await chooseFile(app, page, /更换/, CSV_HEADER + validRows);
  await expect(app.getByText(/京东快递/)).toBeVisible();
  await app.capture('preview');

  await app.pressControl(/^坐标系/);
  await app.capture('datum');
});
