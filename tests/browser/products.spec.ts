import { FAKE_TRANSCRIPT } from '../support/assistantFixtures';
import { expect, test } from '../support/browser/fixtures';
import { choosePictures } from '../support/browser/photos';
import { createStorefront, decideProduct, listOwnProducts } from '../support/productFixtures';

test('a product manager publishes a product described by voice, and a guest sees it', async ({
  app,
}) => {
  const { manager, entry } = await createStorefront();
  await manager.api.post('/me/ai-consent');
  await app.open('me', { user: manager });
  await app.pressControl(/Product Management/);
  await expect(app.getByText('No products yet')).toBeVisible();
  await app.pressControl('Add a product');
  await app.pressControl('Add photos');
  await choosePictures(app, 'Choose from library', ['dress']);
  await app.fillField('Name', 'Cotton hoodie');
  await app.pressControl('Voice note');
  await app.pressControl('Start recording');
  await expect(app.getByText(/^0:(0[2-9]|[1-5]\d)/)).toBeVisible();
  await app.pressControl('Finish');
  await expect(app.getByRole('textbox', 'Description')).toHaveValue(FAKE_TRANSCRIPT);
  await app.pressControl('Submit for review');
  await expect(app.getByText('Pending 1')).toBeVisible();

  await Promise.all((await listOwnProducts(manager)).map((product) => decideProduct(product)));
  await expect(app.getByText('Published 1')).toBeVisible();

  await app.open(`listings/${entry.id}`);
  await app.pressControl('Products 1', 'tab');
  await app.pressControl(/Cotton hoodie/);
  await expect(app.getByText(FAKE_TRANSCRIPT)).toBeVisible();
});
