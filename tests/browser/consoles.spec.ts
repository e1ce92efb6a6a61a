import type { Browser, TestInfo } from '@playwright/test';

import { expect, test } from '../support/browser/fixtures';
import { PreviewApp } from '../support/browser/PreviewApp';
import { createAddress, createStoreWithMenu } from '../support/foodFixtures';
import { createUser, type TestUser } from '../support/testApi';

// Shorter than the 15-second and 30-second polls, which therefore cannot stand in for the socket.
const LIVE = { timeout: 10_000 };

async function openOnAnotherPhone(
  browser: Browser,
  testInfo: TestInfo,
  path: string,
  user: TestUser,
) {
  const app = new PreviewApp(await browser.newPage(), testInfo);
  await app.open(path, { user });
  return app;
}

test('customer, merchant and rider take a delivery from cart to completion without a refresh', async ({
  app: customerApp,
  browser,
}, testInfo) => {
  test.slow();
  const storeName = `Noodle House ${Date.now()}`;
  const { merchant, store } = await createStoreWithMenu({ name: storeName });
  const customer = await createUser();
  const rider = await createUser({ roles: ['rider'], nickname: 'Zhang' });
  await createAddress(customer);
  const merchantApp = await openOnAnotherPhone(browser, testInfo, 'merchant', merchant);
  const riderApp = await openOnAnotherPhone(browser, testInfo, 'rider', rider);

  await test.step('the customer orders', async () => {
    await customerApp.open(`stores/${store.id}`, { user: customer });
    await customerApp.pressControl('Add Noodles');
    await customerApp.pressControl('Checkout');
    await customerApp.pressControl(/^Pay on delivery/, 'radio');
    await expect(merchantApp.getByText('No new orders')).toBeVisible();
    await customerApp.pressControl('Place order');
    await expect(customerApp.getByRole('heading', 'Waiting for the store')).toBeVisible(LIVE);
  });

  await test.step('the merchant accepts', async () => {
    await merchantApp.getByRole('button', 'Accept 001').click(LIVE);
    await expect(customerApp.getByRole('heading', 'Order accepted')).toBeVisible(LIVE);
    await merchantApp.pressControl('Active 1', 'tab');
  });

  await test.step('the rider takes the order', async () => {
    const card = riderApp.page.getByTestId(/^order-/).filter({ hasText: storeName });
    await card.getByRole('button', { name: 'Take order 001' }).click(LIVE);
    await expect(merchantApp.getByText(/^Assigned$/)).toBeVisible(LIVE);
    await expect(customerApp.getByText('Z**')).toBeVisible(LIVE);
  });

  await test.step('the rider picks up and delivers', async () => {
    await merchantApp.pressControl('Mark ready 001');
    await riderApp.getByRole('button', 'Picked up 001').click(LIVE);
    await expect(customerApp.getByRole('heading', 'Rider on the way')).toBeVisible(LIVE);
    await riderApp.pressControl('Delivered 001');
    await expect(riderApp.getByText('Collected ¥19.00?')).toBeVisible();
    await riderApp.pressControl('Delivered');
    await expect(customerApp.getByRole('heading', 'Order completed')).toBeVisible(LIVE);
    await expect(merchantApp.getByText('No orders here')).toBeVisible(LIVE);
  });

  await test.step('the merchant sees what the rider collected', async () => {
    await merchantApp.pressControl('Today', 'tab');
    await expect(merchantApp.page.getByTestId('cash-total')).toContainText(/Zhang.*¥19\.00/);
  });

  await Promise.all([merchantApp.page.close(), riderApp.page.close()]);
});
