import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { SAMPLE_PHOTO_URI } from '../../dev/fakes/fakePhotos';
import { confirmDialog, pressControl } from '../support/interactions';
import { createUniqueTitle, getOnlyListing } from '../support/listingFixtures';
import {
  fillRequiredFields,
  pickLibraryPhotos,
  submitListing,
  waitUntilUploaded,
} from '../support/listingInteractions';
import { failRequests, interceptRequests, sentRequests } from '../support/mockServer';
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
  await confirmDialog('Continue');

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

  await waitFor(() => expect(photos.files.size).toBe(0));
});

test('an upload whose connection drops is repeated without a tap', async () => {
  const { photos } = await openEditor();
  const restoreRequests = interceptRequests('post', '/media', () => {
    restoreRequests();
    return HttpResponse.error();
  });

  await pickLibraryPhotos(photos, 1);

  await waitUntilUploaded(1);
});

test('an unreadable photo is skipped and the others are kept', async () => {
  const { photos } = await openEditor();
  jest.spyOn(photos, 'importPhoto').mockRejectedValueOnce(new Error('decoding failed'));

  await pickLibraryPhotos(photos, 3);

  await screen.findByText('Some photos could not be read and were skipped.');
  await waitUntilUploaded(2);
});

test('photos that are still being compressed survive a restart', async () => {
  const { app, photos } = await openEditor();
  jest.spyOn(photos, 'importPhoto').mockReturnValueOnce(new Promise(() => {}));
  await pickLibraryPhotos(photos, 2);
  await screen.findByText('Draft saved');

  await app.restart('my-posts');
  await pressControl('Continue');

  await waitUntilUploaded(2);
});

describe('submitting while a photo uploads', () => {
  /** Returns a function that lets the upload proceed, or answers it with `response`. */
  async function submitDuringUpload() {
    const { user, photos } = await openEditor();
    let releaseUpload: (response?: Response) => void = () => {};
    const upload = new Promise<Response | undefined>((resolve) => (releaseUpload = resolve));
    interceptRequests('post', '/media', () => upload);
    await fillRequiredFields(createUniqueTitle());
    await pickLibraryPhotos(photos, 1);
    await screen.findByRole('button', { name: /Photo 1 of 1/ });
    await pressControl('Submit for review');
    await screen.findByRole('button', { name: 'Submitting after the upload', busy: true });
    return { user, releaseUpload };
  }

  test('sends the listing once the upload has finished', async () => {
    const { user, releaseUpload } = await submitDuringUpload();

    releaseUpload();

    await screen.findByRole('heading', { name: 'My Posts' });
    expect((await getOnlyListing(user)).imageUrls).toHaveLength(1);
  });

  test('returns to the form when the upload fails', async () => {
    const { releaseUpload } = await submitDuringUpload();

    releaseUpload(HttpResponse.json({ code: 'unavailable', message: 'Down.' }, { status: 503 }));

    await screen.findByText(/Retry or remove any that failed/);
    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();
  });
});

describe('a pick during which Android killed the app', () => {
  async function interruptPick() {
    const editor = await openEditor();
    const pickFromLibrary = jest.spyOn(editor.photos, 'pickFromLibrary');
    pickFromLibrary.mockReturnValueOnce(new Promise(() => {}));
    await pickLibraryPhotos(editor.photos, 1);
    await waitFor(() => expect(pickFromLibrary).toHaveBeenCalled());
    jest.spyOn(editor.photos, 'getInterruptedPick').mockResolvedValueOnce([SAMPLE_PHOTO_URI]);
    return editor;
  }

  test('arrives in the reopened editor', async () => {
    const { app } = await interruptPick();

    await app.restart('post?category=sell');

    await waitUntilUploaded(1);
  });

  test('is not taken by the image field of another screen', async () => {
    const { app, photos } = await interruptPick();

    await app.restart('me/profile');

    await screen.findByLabelText('Nickname');
    expect(photos.getInterruptedPick).not.toHaveBeenCalled();
  });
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

    await confirmDialog('Cancel');

    await waitUntilUploaded(1);
  });

  test('drops the photos when it is confirmed', async () => {
    const { user } = await chooseHiringWithPhoto();

    await confirmDialog('Remove and change');
    await screen.findByLabelText('Salary');
    await fillRequiredFields(createUniqueTitle());
    await submitListing();

    expect(await getOnlyListing(user)).toMatchObject({ category: 'hire', imageUrls: [] });
  });
});
