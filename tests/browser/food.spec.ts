import { expect, test } from '../support/browser/fixtures';
import { createStoreWithMenu } from '../support/foodFixtures';
import { createRandomPhone, createUser } from '../support/testApi';

test('a new customer finds a store, adds an address and pays online', async ({ app, page }) => {
  const { store } = await createStoreWithMenu({ name: `Noodles ${createRandomPhone()}` });
  await app.open('food', { user: await createUser() });

  await app.getByRole('searchbox', 'Search stores or dishes').fill(store.name);
  await app.getByText(store.name).click();
  await app.pressControl('Add Noodles');
  await app.pressControl('Checkout');

  await app.pressControl(/Add a delivery address/);
  await app.pressControl(/Map pin/);
  await app.pressControl('Confirm location');
  await app.fillField('Street and door number', '88 Zhenbei Road');
  await app.fillField('Contact name', 'Qiang');
  await app.pressControl('Save');

  await app.pressControl('Place order');
  await app.pressControl('支付成功 Succeed');
  await expect(app.getByText('Paid. Return to the app.')).toBeVisible();
  // The preview opens the payment page in its own tab: one step back for the form, one for the app.
  await page.goBack();
  await page.goBack();

  await expect(app.getByRole('heading', 'Waiting for the store')).toBeVisible();
  await expect(app.getByText('To 88 Zhenbei Road')).toBeVisible();
});
