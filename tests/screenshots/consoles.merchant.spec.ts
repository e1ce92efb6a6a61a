import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { takeDownStore } from '../support/foodFixtures';
import { createLunchRush, createLunchStore } from '../support/lunchFixtures';
import { createUser } from '../support/testApi';

test('new orders', async ({ app }) => {
  await app.open('merchant', { user: (await createLunchRush()).merchant });
  await app.captureWithText('少辣，不要香菜', 'new');

  await app.pressControl(`${t('consoles:actions.reject.label')} 008`);
  await app.getByText(t('consoles:cancel.storeReasons.soldOut')).click();
  await app.capture('reject');
  await app.pressControl(t('common:actions.dismiss'));

  await app.setOnline(false);
  await app.captureWithText(t('consoles:merchant.offline'), 'offline');
});

test('active orders', async ({ app }) => {
  const completeLabel = `${t('consoles:actions.complete.label')} 007`;
  await app.open('merchant', { user: (await createLunchRush()).merchant });
  await app.pressControl(`${t('consoles:merchant.tabs.active')} 4`, 'tab');
  await app.capture('active');

  await app.getByText(`${t('consoles:stages.ready')} 3`).click();
  await app.getByRole('button', completeLabel).scrollIntoViewIfNeeded();
  await app.capture('ready');
  await app.pressControl(completeLabel);
  await app.captureWithText(t('consoles:handover.collectTitle', { amount: '¥41.00' }), 'collect');
});

test('after-sales decisions', async ({ app }) => {
  await app.open('merchant', { user: (await createLunchRush()).merchant });
  await app.pressControl(`${t('consoles:merchant.tabs.afterSales')} 1`, 'tab');
  await app.capture('after-sales');

  await app.pressControl(`${t('consoles:afterSale.deny')} 002`);
  await app.captureWithText(t('consoles:afterSale.denyTitle'), 'deny');
  await app.pressControl(t('common:actions.dismiss'));

  await app.pressControl(`${t('consoles:afterSale.approve')} 002`);
  await app.fillField(t('consoles:afterSale.amount'), '60');
  await app.pressControl(t('consoles:afterSale.confirmRefund'));
  await app.capture('refund-invalid');
});

test('merchant totals', async ({ app }) => {
  await app.open('merchant', { user: (await createLunchRush()).merchant });
  await app.pressControl(t('consoles:today.tab'), 'tab');
  await app.captureWithText(t('consoles:today.cashPerRider'), 'today');
  await app.getByText(t('consoles:payment.collected')).last().scrollIntoViewIfNeeded();
  await app.capture('finished');
});

test('merchant without orders', async ({ app }) => {
  await app.open('merchant', { user: (await createLunchStore()).merchant });
  await app.captureWithText(t('consoles:merchant.empty.new'), 'empty');
  await app.pressControl(t('consoles:today.tab'), 'tab');
  await app.captureWithText(t('consoles:today.emptyMessage'), 'today-empty');
});

test('closed store without dishes', async ({ app }) => {
  const { merchant, noodles, dumplings, updateStore } = await createLunchStore();
  await updateStore({ open: false });
  for (const { id } of [noodles, dumplings])
    await merchant.api.delete('/menu-items/{id}', { path: { id } });
  await app.open('merchant', { user: merchant });
  await app.captureWithText(t('consoles:merchant.empty.closedHint'), 'closed');
});

test('console of a taken-down store', async ({ app }) => {
  const { merchant, store } = await createLunchStore();
  await takeDownStore(store);
  await app.open('merchant', { user: merchant });
  await app.captureWithText(t('consoles:merchant.takenDown'), 'taken-down');
});

test('merchant without a store', async ({ app }) => {
  await app.open('merchant', { user: await createUser({ roles: ['merchant'] }) });
  await app.captureWithText(t('consoles:merchant.noStore.title'), 'no-store');
});

test('merchant queue without data', async ({ app }) => {
  const { merchant } = await createLunchStore();
  await app.holdRequests('/merchant/orders');
  await app.open('merchant', { user: merchant });
  await expect(app.getByRole('switch', t('consoles:merchant.openSwitch'))).toBeVisible();
  await app.capture('loading');
  await app.failRequests('/merchant/orders');
  await app.open('merchant', { user: merchant });
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});
