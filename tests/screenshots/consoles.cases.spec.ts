import { subHours } from 'date-fns';

import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { advanceOrder, buildFailingRefund } from '../support/foodFixtures';
import { createLunchRush } from '../support/lunchFixtures';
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
test('overdue order and failing refund', async ({ app }) => {
  const { customer, preparingId, paidId } = await createLunchRush();
  await advanceOrder(customer, paidId, ['cancelled']);
  const lastError = 'gateway answered /refunds with status 502';
  const items = [
    {
      ...(await getOrder(customer, preparingId)),
      createdAt: subHours(new Date(), 4),
      escalatedAt: new Date(),
      actions: ['cancelAsModerator', 'dismissEscalation'],
    },
    {
      ...(await getOrder(customer, paidId)),
      payState: 'paid',
      refundedFen: 0,
      refunds: [{ ...buildFailingRefund(4400), lastError }],
    },
  ];
  await app.stubRequests(CASES_API_PATH, { items, nextCursor: null });
  await openCases(app);
  await app.captureWithText(t('consoles:actions.dismissEscalation.label'), 'overdue');
  await app.getByRole('button', t('consoles:refund.retry')).scrollIntoViewIfNeeded();
  await app.capture('failing-refund');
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
