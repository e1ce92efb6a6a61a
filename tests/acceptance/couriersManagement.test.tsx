import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeLocation, SAMPLE_POSITION } from '../../dev/fakes/location';
import { createFakeMap } from '../../dev/fakes/map';
import {
  createCourierPoint,
  createPointTag,
  CSV_HEADER,
  findCourierPoints,
} from '../support/courierFixtures';
import { confirmDialog, fillField, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import type { TestAdapters } from '../support/testAdapters';
import { createUser } from '../support/testApi';

async function renderAsModerator(path: string, adapters?: Partial<TestAdapters>) {
  return renderApp({ user: await createUser({ roles: ['moderator'] }), path, adapters });
}

describe('editor', () => {
  async function startNewPoint(adapters?: Partial<TestAdapters>) {
    const tag = createPointTag();
    await renderAsModerator('couriers', adapters);
    await pressControl('Add a point');
    await fillField('Name', `SF ${tag}`);
    await fillField('Address', '1 Liji Road');
    return tag;
  }

  async function pinOnMap(tileCoordinates: { lat: number; lng: number }) {
    await pressControl(/^Location/);
    fireEvent(await screen.findByTestId('interactive-map'), 'pinChange', tileCoordinates);
    await pressControl('Confirm location');
  }

  test('datum offset: standing on a point that was pinned on a GCJ-02 map gives 0.0 km', async () => {
    const position = { lat: 30.8627, lng: 120.2506 };
    const tag = await startNewPoint({
      location: createFakeLocation({ permission: 'granted', position }),
    });

    await pinOnMap({ lat: 30.860458, lng: 120.255124 });
    await pressControl('Save');
    await fillField('Search by name or address', tag);

    const row = await screen.findByRole('button', { name: `SF ${tag}` });
    expect(await within(row).findByText('0.0 km')).toBeOnTheScreen();
  });

  test('no map: "use my location" still gives the point its position', async () => {
    const tag = await startNewPoint({ map: createFakeMap({ isAvailable: false }) });

    await pressControl(/^Location/);
    await screen.findByText('This phone cannot show a map');
    await pressControl('Use my location');
    await pressControl('Confirm location');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await findCourierPoints(tag)).toMatchObject([SAMPLE_POSITION]),
    );
  });

  test('a denied permission in the picker leaves the pin usable', async () => {
    await startNewPoint({ location: createFakeLocation({ promptAnswer: 'blocked' }) });

    await pressControl(/^Location/);
    await pressControl('Use my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeEnabled();
  });

  test('a point needs a location', async () => {
    await startNewPoint();

    await pressControl('Save');

    expect(await screen.findByText('Choose the location')).toBeOnTheScreen();
  });

  test('a pin far from the town is refused with the cause', async () => {
    await startNewPoint();

    await pinOnMap({ lat: 39.9, lng: 116.4 });
    await pressControl('Save');

    expect(await screen.findByText(/more than 100 km from the town/)).toBeOnTheScreen();
  });

  test('an edit of a point with a service number shows on its detail screen', async () => {
    const point = await createCourierPoint({ name: `SF ${createPointTag()}`, phone: '95338' });
    await renderAsModerator(`couriers/${point.id}`);

    await pressControl('Edit point');
    await fillField('Hours', '09:00-18:00');
    await pressControl('Save');

    expect(await screen.findByText('09:00-18:00')).toBeOnTheScreen();
  });

  test('a point is deleted after confirming', async () => {
    const tag = createPointTag();
    await renderAsModerator(`couriers/${(await createCourierPoint({ name: `SF ${tag}` })).id}`);

    await pressControl('Delete point');
    await confirmDialog('Delete');

    await screen.findByText('Deleted');
    expect(await findCourierPoints(tag)).toEqual([]);
  });
});

describe('import', () => {
  async function chooseFile(content: Buffer) {
    const app = await renderAsModerator('couriers/import');
    const uri = `data:text/csv;base64,${content.toString('base64')}`;
    app.adapters.documentPicker.nextDocument = {
      uri,
      name: 'points.csv',
      type: 'text/csv',
      byteCount: content.length,
    };
    await pressControl('Choose a CSV file');
  }

  test('a file is saved only after its preview is confirmed', async () => {
    const tag = createPointTag();
    await chooseFile(Buffer.from(`${CSV_HEADER}SF ${tag},快递,利济路,,,30.86,120.25`));
    await screen.findByText(`SF ${tag}`);
    expect(await findCourierPoints(tag)).toEqual([]);

    await pressControl('Import 1 point');

    await screen.findByText('Imported: 1 new, 0 updated');
    expect(await findCourierPoints(tag)).toHaveLength(1);
  });

  test('a row error is listed, and choosing the file again replaces the import', async () => {
    await chooseFile(
      Buffer.from(`${CSV_HEADER}SF,快递,利济路,,,30.86,120.25\nEMS,快递,富民路,,,120.25,30.86`),
    );

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText(/latitude and longitude are swapped/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose the file again' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  test('a GB18030 file is read once the moderator states its encoding', async () => {
    const nameInGB18030 = Buffer.from('cbb3b7e1', 'hex');
    const header = Buffer.from('name,type,address,hours,phone,lat,lng\n');
    await chooseFile(
      Buffer.concat([header, nameInGB18030, Buffer.from(',express,Liji Road,,,30.86,120.25')]),
    );
    await screen.findByText(/set the encoding to GB18030/);

    await pressControl(/^Encoding/);
    await pressControl(/^GB18030/);

    expect(await screen.findByText('顺丰')).toBeOnTheScreen();
  });

  test('the shared template starts with one byte order mark', async () => {
    const app = await renderAsModerator('couriers/import');

    await pressControl('Download the template');

    await waitFor(() =>
      expect(app.adapters.fileSharing.sharedFiles[0]?.text).toMatch(/^\uFEFFName,Type,/),
    );
  });
});
