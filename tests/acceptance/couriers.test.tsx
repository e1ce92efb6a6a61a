import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import {
  createFakeLocation,
  SAMPLE_POSITION,
  type FakeLocationState,
} from '../../dev/fakes/location';
import { createCourierPoint, createPointTag } from '../support/courierFixtures';
import { fillField, pressControl } from '../support/interactions';
import { renderApp, waitForPersistedText } from '../support/renderApp';

const DENIED_BANNER = 'Location access is off, so points are sorted by name.';

/** 安能 sorts first by name; 中通 is 1.1 km north of the device and 安能 is 2.2 km north. */
async function openDirectory(locationState: Partial<FakeLocationState>) {
  const tag = createPointTag();
  const { lat, lng } = SAMPLE_POSITION;
  await createCourierPoint({ name: `中通 ${tag}`, type: 'express', lat: lat + 0.01, lng });
  await createCourierPoint({ name: `安能 ${tag}`, type: 'freight', lat: lat + 0.02, lng });
  const app = await renderApp({
    path: 'couriers',
    adapters: { location: createFakeLocation(locationState) },
  });
  await fillField('Search by name or address', tag);
  // The search is deferred, so for a moment the list can still show other tests' points.
  await waitFor(() => {
    expect(screen.getAllByTestId('courier-point')).toHaveLength(2);
    expect(screen.getAllByText(new RegExp(tag))).toHaveLength(2);
  });
  return { app, tag };
}

function getCellIndex(element: ReturnType<typeof screen.getByText>): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

/** FlashList positions its recycled cells by index, so their order in the tree is arbitrary. */
function listRowNames(): string[] {
  return screen
    .queryAllByText(/^(中通|安能) [0-9a-f]{8}$/)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.children.slice(0, 2));
}

test('acceptance 9: with location denied, points are listed by name, without distances, under a banner', async () => {
  await openDirectory({ permission: 'denied' });

  expect(await screen.findByText(DENIED_BANNER)).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['安能', '中通']);
  expect(screen.queryByText(/\d km/)).toBeNull();
});

test('with permission, points are sorted by distance rounded to 0.1 km', async () => {
  await openDirectory({ permission: 'granted' });

  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
  expect(screen.getByText('2.2 km')).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['中通', '安能']);
});

test('the permission prompt appears only after the reason and a tap', async () => {
  const { app } = await openDirectory({ permission: 'undetermined' });
  await screen.findByText(/Your position stays on this phone/);
  expect(app.adapters.location.promptCount).toBe(0);

  await pressControl('Use location');

  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
});

test('no available position has a banner of its own, with a retry', async () => {
  const { app } = await openDirectory({ permission: 'granted', position: null });
  await screen.findByText('No position is available, so points are sorted by name.');

  app.adapters.location.position = SAMPLE_POSITION;
  await pressControl('Retry');

  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
});

test('permission granted in the system settings applies on return', async () => {
  const { app } = await openDirectory({ permission: 'blocked' });
  await screen.findByRole('button', { name: 'Open settings' });

  await app.setAppState('background');
  app.adapters.location.permission = 'granted';
  await app.setAppState('active');

  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
});

test('the type filter narrows the list', async () => {
  await openDirectory({ permission: 'denied' });

  await pressControl('Freight');

  await waitFor(() => expect(listRowNames()).toEqual(['安能']));
});

test('the cached directory is sorted by distance after a cold start offline', async () => {
  const { app, tag } = await openDirectory({ permission: 'granted' });
  await waitForPersistedText(tag);

  await app.setOnline(false);
  await app.restart('couriers');
  await fillField('Search by name or address', tag);

  await waitFor(() => expect(listRowNames()).toEqual(['中通', '安能']));
  expect(await screen.findByText('You are offline. Showing saved content.')).toBeOnTheScreen();
});

test('the position is not stored on the device', async () => {
  const { tag } = await openDirectory({ permission: 'granted' });
  await waitForPersistedText(tag);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(storedEntries.join()).not.toContain('device-position');
});

test('a resident gets no management actions', async () => {
  await openDirectory({});

  expect(screen.queryByRole('button', { name: 'Add a point' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Import points' })).toBeNull();
});

describe('detail', () => {
  async function openPoint() {
    const name = `SF ${createPointTag()}`;
    const point = await createCourierPoint({
      name,
      phone: '0572-3181234',
      lat: 30.8627,
      lng: 120.2506,
    });
    await renderApp({ path: `couriers/${point.id}` });
    return jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  }

  test('Call opens the dialer', async () => {
    const openURL = await openPoint();

    await pressControl('Call');

    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:05723181234'));
  });

  test('the address can be copied for a shipping label', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await openPoint();

    await pressControl(/1 Liji Road/);

    expect(setString).toHaveBeenCalledWith(expect.stringMatching(/^1 Liji Road SF /));
  });

  test('Navigate opens AMap at the GCJ-02 position', async () => {
    const openURL = await openPoint();
    const scheme = Platform.OS === 'ios' ? 'iosamap' : 'amapuri';

    await pressControl('Navigate');
    await pressControl('AMap');

    const expectedUrl = new RegExp(`^${scheme}://.*dlat=30.860458&dlon=120.255124`);
    await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringMatching(expectedUrl)));
  });

  test('a map app that is not installed is named', async () => {
    (await openPoint()).mockRejectedValue(new Error('No handler for the URL'));

    await pressControl('Navigate');
    await pressControl('Baidu Maps');

    expect(await screen.findByText(/Baidu Maps is not installed/)).toBeOnTheScreen();
  });
});
