import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';

import { fillField, pressControl } from '../support/interactions';
import { waitUntilUploaded } from '../support/listingInteractions';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

const LOCATION_DENIED_TEXT = /Location access is off/;

async function openPostEditor() {
  return renderApp({ user: await createUser(), path: 'post?category=sell' });
}

/** On Android an open modal receives the back button instead of `BackHandler`. */
function pressBackInModal() {
  const openModals = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
  fireEvent(openModals.at(-1)!, 'requestClose');
}

test('a link that opens another screen closes the open sheet', async () => {
  const app = await openPostEditor();
  await pressControl('Add photos');
  await screen.findByText('Take a photo');

  await app.openLink('inbox');

  await waitFor(() =>
    expect(screen.queryAllByText('Take a photo', { includeHiddenElements: true }).length).toBe(0),
  );
});

test('back closes the map picker and keeps the form', async () => {
  await openPostEditor();
  await fillField('Title', 'Bicycle');
  await pressControl(/^Location/);
  await screen.findByText('Choose a location');

  pressBackInModal();

  expect(screen.queryByText('Choose a location')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bicycle');
});

test('a camera that is reported as denied opens if the system prompts again', async () => {
  const { photos } = (await openPostEditor()).adapters;
  photos.cameraPermission = 'denied';
  photos.requestCameraPermission = async () => true;
  await pressControl('Add photos');

  await pressControl('Take a photo');

  await waitUntilUploaded(1);
});

describe('with location denied permanently', () => {
  async function requestPosition() {
    const app = await openPostEditor();
    app.adapters.location.permission = 'blocked';
    await pressControl(/^Location/);
    await pressControl('Use my location');
    await screen.findByText(LOCATION_DENIED_TEXT);
  }

  test('the map picker opens the settings', async () => {
    await requestPosition();

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the refusal is gone on return from the settings', async () => {
    await requestPosition();

    await pressControl('Open settings');

    await waitFor(() => expect(screen.queryAllByText(LOCATION_DENIED_TEXT).length).toBe(0));
  });
});
