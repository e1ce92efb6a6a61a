import { expect, test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { advanceOrder } from '../support/foodFixtures';
import { createLunchRush } from '../support/lunchFixtures';
import { cancelOrderAsStore } from '../support/orderFixtures';
import { createUser } from '../support/testApi';

function createRider() {
  return createUser({ roles: ['rider'] });
}

test('available orders', async ({ app }) => {
  await createLunchRush();
  await app.open('rider', { user: await createRider() });
  await app.captureWithText(t('consoles:rider.addressAfterClaim'), 'available');
});

test('assigned orders', async ({ app }) => {
  const { rider, readyId } = await createLunchRush();
  await app.open('rider', { user: rider });
  await app.captureWithText('到楼下打电话', 'assigned');

  await advanceOrder(rider, readyId, ['delivering']);
  await app.pressControl(`${t('consoles:actions.deliver.label')} 004`);
  await app.captureWithText(t('consoles:handover.collectTitle', { amount: '¥44.00' }), 'collect');
});

test('cancelled delivery', async ({ app }) => {
  const { merchant, rider, readyId } = await createLunchRush();
  await app.open('rider', { user: rider });
  await expect(app.getByText('到楼下打电话')).toBeVisible();
  await cancelOrderAsStore(merchant, readyId, '顾客要求取消');
  await expect(app.getByText('到楼下打电话')).toBeHidden();
  await app.captureWithText(t('consoles:cancel.acknowledge'), 'cancelled');
});

test('rider totals', async ({ app }) => {
  await app.open('rider', { user: (await createLunchRush()).rider });
  await app.pressControl(t('consoles:today.tab'), 'tab');
  await app.captureWithText(t('consoles:today.cashPerStore'), 'today');
});

test('rider queue without data', async ({ app }) => {
  const user = await createRider();
  await app.holdRequests('/rider/orders');
  await app.open('rider', { user });
  await app.captureWithText(t('consoles:rider.title'), 'loading');
  await app.stubRequests('/rider/orders', { items: [], nextCursor: null });
  await app.open('rider', { user });
  await app.captureWithText(t('consoles:rider.empty.available'), 'empty');
  await app.failRequests('/rider/orders');
  await app.open('rider', { user });
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});
