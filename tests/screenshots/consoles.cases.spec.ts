import { subHours } from 'date-fns';

import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { advanceOrder, buildFailingRefund } from '../support/foodFixtures';
import { createLunchOrder } from '../support/lunchFixtures';
import { getOrder } from '../support/orderFixtures';
import { createUser } from '../support/testApi';

const CASES_API_PATH = '/moderation/order-cases';

async function openCases(app: PreviewApp) {
  await app.open('moderation/order-cases', { user: await createUser({ roles: ['moderator'] }) });
}

test('dispute', async ({ app }) => {
  await openCases(app);
  await app.captureWithText('点了两份套餐，只收到一份。', 'dispute');
});

// These cases take hours to arise, so real orders are stubbed into them.
test('overdue order', async ({ app }) => {
  const { customer, merchant, id } = await createLunchOrder({ mode: 'delivery' });
  await advanceOrder(merchant, id, ['accepted']);
  const order = {
    ...(await getOrder(customer, id)),
    createdAt: subHours(new Date(), 4),
    escalatedAt: new Date(),
    actions: ['cancelAsModerator', 'dismissEscalation'],
  };
  await app.stubRequests(CASES_API_PATH, { items: [order], nextCursor: null });
  await openCases(app);
  await app.captureWithText(t('consoles:actions.dismissEscalation.label'), 'overdue');
});

test('failing refund', async ({ app }) => {
  const { customer, id } = await createLunchOrder({ payMethod: 'online' });
  await advanceOrder(customer, id, ['cancelled']);
  const lastError = 'gateway answered /refunds with status 502';
  const order = {
    ...(await getOrder(customer, id)),
    payState: 'paid',
    refunds: [{ ...buildFailingRefund(2600), lastError }],
  };
  await app.stubRequests(CASES_API_PATH, { items: [order], nextCursor: null });
  await openCases(app);
  await app.captureWithText(lastError, 'failing-refund');
  await app.pressControl(t('consoles:refund.settle'));
  await app.captureWithText(t('consoles:refund.settleMessage'), 'settle-refund');
});

test('cases without data', async ({ app }) => {
  await app.holdRequests(CASES_API_PATH);
  await openCases(app);
  await app.captureWithText(t('consoles:cases.title'), 'loading');
  await app.stubRequests(CASES_API_PATH, { items: [], nextCursor: null });
  await openCases(app);
  await app.captureWithText(t('consoles:cases.emptyTitle'), 'empty');
  await app.failRequests(CASES_API_PATH);
  await openCases(app);
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});
