import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { FAKE_TRANSCRIPT } from '../support/assistantFixtures';
import { fillField, pressControl } from '../support/interactions';
import { createApprovedListing } from '../support/listingFixtures';
import { pickLibraryPhotos, waitUntilUploaded } from '../support/listingInteractions';
import { failRequests } from '../support/mockServer';
import {
  createApprovedProduct,
  createPendingProduct,
  createStorefront,
  listOwnProducts,
} from '../support/productFixtures';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const EDITOR_PATH = 'me/products/edit';

async function openEditor() {
  const storefront = await createStorefront();
  await storefront.manager.api.post('/me/ai-consent');
  const app = await renderApp({ user: storefront.manager, path: EDITOR_PATH });
  await fillField('Name', 'Floral dress');
  return { ...storefront, app };
}

async function submitProduct(): Promise<void> {
  await pressControl('Submit for review');
  await screen.findByRole('heading', { name: 'Product Management' });
}

async function waitForStoredDraft(text: string): Promise<string> {
  return waitFor(async () => {
    const storedDrafts = (await AsyncStorage.getItem('product-drafts')) ?? '';
    expect(storedDrafts).toContain(text);
    return storedDrafts;
  });
}

test('a product with photos and a price range is submitted for review', async () => {
  const { manager, entry, app } = await openEditor();
  await pickLibraryPhotos(app.adapters.photos, 2);
  await waitUntilUploaded(2);
  await fillField('Lowest price', '19.90');
  await fillField('Highest price', '154.80');

  await submitProduct();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await listOwnProducts(manager)).toMatchObject([
    {
      listingId: entry.id,
      name: 'Floral dress',
      priceMinFen: 1990,
      priceMaxFen: 15480,
      imageUrls: [expect.any(String), expect.any(String)],
    },
  ]);
});

test('a reversed price range is refused beside the field', async () => {
  await openEditor();
  await fillField('Lowest price', '30');
  await fillField('Highest price', '20');

  await pressControl('Submit for review');

  expect(await screen.findByText('Cannot be below the lowest price')).toBeOnTheScreen();
});

test('a highest price alone asks for the lowest', async () => {
  await openEditor();
  await fillField('Highest price', '20');

  await pressControl('Submit for review');

  expect(await screen.findByText('Enter the lowest price too')).toBeOnTheScreen();
});

describe('voice note', () => {
  async function recordVoiceNoteAfterTyping(label: string, text: string) {
    const { app } = await openEditor();
    app.adapters.recorder.state.durationMs = 3000;
    await fillField(label, text);
    await pressControl('Voice note');
    await pressControl('Start recording');
    await screen.findByText(/0:03/);
    await pressControl('Finish');
  }

  test('the transcript is appended to the typed description', async () => {
    await recordVoiceNoteAfterTyping('Description', 'New for spring.');

    expect(
      await screen.findByDisplayValue(`New for spring.\n${FAKE_TRANSCRIPT}`),
    ).toBeOnTheScreen();
  });

  test('recording starts with the sheet once the microphone is allowed', async () => {
    const { app } = await openEditor();
    app.adapters.recorder.state.hasPrompted = true;

    await pressControl('Voice note');

    expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  test('its first clause fills an empty name', async () => {
    await recordVoiceNoteAfterTyping('Name', '');

    expect(await screen.findByDisplayValue('纯棉儿童卫衣')).toBeOnTheScreen();
  });

  test('a typed name is kept', async () => {
    await recordVoiceNoteAfterTyping('Name', 'Spring hoodie');

    await screen.findByDisplayValue(FAKE_TRANSCRIPT);
    expect(screen.getByDisplayValue('Spring hoodie')).toBeOnTheScreen();
  });
});

test('AI polish replaces the description only after confirmation', async () => {
  const { manager } = await openEditor();
  await fillField('Description', '纯棉连衣裙');

  await pressControl('AI polish');
  await screen.findByText('纯棉连衣裙。欢迎来电咨询。');
  expect(screen.getByDisplayValue('纯棉连衣裙', { includeHiddenElements: true })).toBeTruthy();
  await pressControl('Use this text');
  await submitProduct();

  expect(await listOwnProducts(manager)).toMatchObject([
    { description: '纯棉连衣裙。欢迎来电咨询。' },
  ]);
});

test('a draft and its photo survive a restart', async () => {
  const { app } = await openEditor();
  await pickLibraryPhotos(app.adapters.photos, 1);
  await waitForStoredDraft('/media/');

  await app.restart('me/products');
  await pressControl('Continue');

  expect(await screen.findByDisplayValue('Floral dress')).toBeOnTheScreen();
  await waitUntilUploaded(1);
});

test('a failed submission keeps the form, and the retry removes the draft', async () => {
  const { manager } = await openEditor();
  const restoreRequests = failRequests('post', '/products');
  await pressControl('Submit for review');
  await screen.findByText('The service is unavailable.');

  restoreRequests();
  await submitProduct();

  expect(await listOwnProducts(manager)).toMatchObject([{ name: 'Floral dress' }]);
  await waitFor(() => expect(screen.queryByTestId('draft-card')).toBeNull());
});

test('changes made after a lost response become an edit instead of a second product', async () => {
  const { manager, entry } = await openEditor();
  const [, idempotencyKey] = /"id":"([^"]+)"/.exec(await waitForStoredDraft('Floral dress')) ?? [];
  await manager.api.post('/products', {
    body: { listingId: entry.id, name: 'First attempt' },
    idempotencyKey,
  });

  await submitProduct();

  expect(await screen.findByText('Unsent edit')).toBeOnTheScreen();
  expect(await listOwnProducts(manager)).toHaveLength(1);
});

test('submitting is disabled offline', async () => {
  const { app } = await openEditor();

  await app.setOnline(false);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled(),
  );
});

test('a manager with two storefronts must choose one', async () => {
  const { manager } = await createStorefront();
  await createApprovedListing({ category: 'processing' }, manager);
  await renderApp({ user: manager, path: EDITOR_PATH });
  await fillField('Name', 'Floral dress');

  await pressControl('Submit for review');

  expect(await screen.findByText('Choose a storefront')).toBeOnTheScreen();
});

test('a manager without a storefront is led to post one', async () => {
  await renderApp({ user: await createUser({ roles: ['productManager'] }), path: EDITOR_PATH });

  await pressControl('Post a storefront');

  expect(await screen.findByText('Kidswear')).toBeOnTheScreen();
});

test('editing a published product returns it to review', async () => {
  const storefront = await createStorefront();
  const product = await createApprovedProduct(storefront, { priceMinFen: 1990 });
  await renderApp({ user: storefront.manager, path: `${EDITOR_PATH}?productId=${product.id}` });
  await fillField('Name', 'Renamed dress');

  await submitProduct();

  expect(await listOwnProducts(storefront.manager)).toMatchObject([
    { id: product.id, name: 'Renamed dress', priceMinFen: 1990, status: 'pending' },
  ]);
});

test('submitting a published product without changes keeps it published', async () => {
  const storefront = await createStorefront();
  const product = await createApprovedProduct(storefront);
  await renderApp({ user: storefront.manager, path: `${EDITOR_PATH}?productId=${product.id}` });

  await pressControl('Submit for review');

  await screen.findByText(/Nothing has changed/);
  expect(await listOwnProducts(storefront.manager)).toMatchObject([{ status: 'approved' }]);
});

test('a pending product of another manager does not open in the editor', async () => {
  const product = await createPendingProduct(await createStorefront());
  const user = await createUser({ roles: ['productManager'] });

  await renderApp({ user, path: `${EDITOR_PATH}?productId=${product.id}` });

  expect(await screen.findByText('This product is no longer available')).toBeOnTheScreen();
});
