import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { createUniqueTitle, getOnlyListing } from '../support/listingFixtures';
import {
  fillRequiredFields,
  pickLibraryPhotos,
  pressDialogButton,
  submitListing,
  waitUntilUploaded,
} from '../support/listingInteractions';
import { failRequests, sentRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

async function openEditor() {
  const user = await createUser();
  const app = await renderApp({ user, path: 'post?category=sell' });
  return { user, app, photos: app.adapters.photos };
}

async function readStoredDrafts(): Promise<string> {
  return (await AsyncStorage.getItem('listing-drafts')) ?? '';
}

async function waitForStoredUrls(count: number): Promise<string[]> {
  return waitFor(async () => {
    const urls = (await readStoredDrafts()).match(/\/media\/[\w-]+/g) ?? [];
    expect(urls).toHaveLength(count);
    return urls;
  });
}

test('the camera is explained before its permission is requested', async () => {
  await openEditor();
  await pressControl('Add photos');

  await pressControl('Take a photo');
  await screen.findByText('The camera is used only to take the photo you are adding.');
  await pressDialogButton('Continue');

  await waitUntilUploaded(1);
});

test('a denied camera offers the settings', async () => {
  const { photos } = await openEditor();
  photos.cameraPermission = 'denied';
  await pressControl('Add photos');

  await pressControl('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('no more than 9 photos are added', async () => {
  const { photos } = await openEditor();

  await pickLibraryPhotos(photos, 10);

  await waitUntilUploaded(9);
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('a failed upload blocks submission', async () => {
  const { photos } = await openEditor();
  failRequests('post', '/media');
  await fillRequiredFields(createUniqueTitle());
  await pickLibraryPhotos(photos, 1);
  await screen.findByText('Upload failed');

  await pressControl('Submit for review');

  expect(await screen.findByText(/Wait for the photos to upload/)).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const { photos } = await openEditor();
  const restoreRequests = failRequests('post', '/media');
  await pickLibraryPhotos(photos, 1);
  await pressControl(/Upload failed/);
  restoreRequests();

  await pressControl('Retry upload');

  await waitUntilUploaded(1);
});

test('a photo added offline uploads after a restart and a reconnection', async () => {
  const { app, photos } = await openEditor();
  await screen.findByLabelText('Title');
  await app.setOnline(false);
  await pickLibraryPhotos(photos, 1);
  await screen.findByText('Draft saved');
  await app.restart('my-posts');
  await pressControl('Continue');
  await screen.findByRole('button', { name: /Photo 1 of 1.*Offline/ });

  await app.setOnline(true);

  await waitUntilUploaded(1);
});

test("a draft's expired upload is sent again", async () => {
  const { app, photos } = await openEditor();
  await pickLibraryPhotos(photos, 1);
  await waitForStoredUrls(1);
  await AsyncStorage.setItem(
    'listing-drafts',
    (await readStoredDrafts()).replace(/"uploadedAt":\d+/, '"uploadedAt":1'),
  );

  await app.restart('my-posts');
  await pressControl('Continue');
  await waitUntilUploaded(1);

  expect(sentRequests.filter((request) => request === 'POST /media')).toHaveLength(2);
});

test('the chosen cover becomes the first image', async () => {
  const { user, photos } = await openEditor();
  await fillRequiredFields(createUniqueTitle());
  await pickLibraryPhotos(photos, 3);
  const [first, second, third] = await waitForStoredUrls(3);

  await pressControl('Photo 3 of 3');
  await pressControl('Use as cover');
  await waitFor(async () => expect((await waitForStoredUrls(3))[0]).toBe(third));
  await submitListing();

  expect((await getOnlyListing(user)).imageUrls).toEqual([third, first, second]);
});

test('publishing deletes the local files', async () => {
  const { photos } = await openEditor();
  await fillRequiredFields(createUniqueTitle());
  await pickLibraryPhotos(photos, 2);
  await waitUntilUploaded(2);

  await submitListing();

  expect(photos.files.size).toBe(0);
});

describe('changing to a category without images', () => {
  async function chooseHiringWithPhoto() {
    const editor = await openEditor();
    await pickLibraryPhotos(editor.photos, 1);
    await waitUntilUploaded(1);
    await pressControl(/Change/);
    await pressControl('Hiring');
    return editor;
  }

  test('keeps the photos when the question is cancelled', async () => {
    await chooseHiringWithPhoto();

    await pressDialogButton('Cancel');

    await waitUntilUploaded(1);
  });

  test('drops the photos when it is confirmed', async () => {
    const { user } = await chooseHiringWithPhoto();

    await pressDialogButton('Remove and change');
    await screen.findByLabelText('Salary');
    await fillRequiredFields(createUniqueTitle());
    await submitListing();

    expect(await getOnlyListing(user)).toMatchObject({ category: 'hire', imageUrls: [] });
  });
});
