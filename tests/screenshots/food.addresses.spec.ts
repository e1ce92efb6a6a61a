import { test } from '../support/browser/fixtures';
import { t } from '../support/browser/language';
import { createAddress } from '../support/foodFixtures';
import { createLunchCustomer } from '../support/lunchFixtures';
import { createUser } from '../support/testApi';

test('addresses', async ({ app }) => {
  const { customer, address } = await createLunchCustomer();
  await createAddress(customer, {
    contactName: '阿芳',
    detail: '轧村 3 号，进村第二个路口左转的白色三层楼',
    lat: undefined,
    lng: undefined,
  });
  await app.open('addresses', { user: customer });
  await app.captureWithText(address.detail, 'list');
  await app.pressControl(t('food:addresses.editNamed', { detail: address.detail }));
  await app.captureWithText(t('food:addresses.delete'), 'edit');
  await app.pressControl(t('food:addresses.delete'));
  await app.captureWithText(t('food:addresses.deleteTitle'), 'confirm-delete');
});

test('first address', async ({ app }) => {
  await app.open('addresses', { user: await createUser() });
  await app.captureWithText(t('food:addresses.emptyTitle'), 'empty');
  await app.pressControl(t('food:addresses.add'));
  await app.pressControl(t('common:actions.save'));
  await app.captureWithText(t('food:addresses.pinRequired'), 'invalid');
});
