import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from './interactions';
import { SAMPLE_PHOTO_URI, type FakePhotos } from '../../dev/fakes/fakePhotos';

export async function fillRequiredFields(title: string): Promise<void> {
  await fillField('Title', title);
  await fillField('Description', 'Sixteen inches, with training wheels.');
}

export async function pickLibraryPhotos(photos: FakePhotos, count: number): Promise<void> {
  photos.librarySelection = Array<string>(count).fill(SAMPLE_PHOTO_URI);
  await pressControl('Add photos');
  await pressControl('Choose from library');
}

/** A tile's label has no status suffix once its photo is uploaded. */
export async function waitUntilUploaded(count: number): Promise<void> {
  await waitFor(() =>
    expect(screen.getAllByLabelText(/^Photo \d of \d( · Cover)?$/).length).toBe(count),
  );
}

export async function submitListing(): Promise<void> {
  await pressControl('Submit for review');
  await screen.findByRole('heading', { name: 'My Posts' });
}

export async function submitSearch(query: string): Promise<void> {
  const input = await screen.findByRole('searchbox');
  fireEvent.changeText(input, query);
  fireEvent(input, 'submitEditing');
}
