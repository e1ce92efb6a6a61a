import { expect, test } from '../support/browser/fixtures';
import { createPointTag, findCourierPoints } from '../support/courierFixtures';
import { createUser, guestApi } from '../support/testApi';

test('a moderator adds a point by dragging the pin east of the town centre', async ({
  app,
  page,
}) => {
  const tag = createPointTag();
  const { town } = await guestApi.get('/config');
  await app.open('couriers', { user: await createUser({ roles: ['moderator'] }) });
  await app.pressControl('Add a point');
  await app.fillField('Name', `SF ${tag}`);
  await app.fillField('Address', '1 Liji Road');

  await app.pressControl(/^Location/);
  const map = page.getByTestId('interactive-map');
  await map.hover();
  const { x, y, width, height } = (await map.boundingBox())!;
  const pin = { x: x + width / 2, y: y + height / 2 - 20 };
  await page.mouse.move(pin.x, pin.y);
  await page.mouse.down();
  await page.mouse.move(pin.x + 100, pin.y, { steps: 4 });
  await page.mouse.up();
  await app.pressControl('Confirm location');
  await app.pressControl('Save');

  await expect(app.getByText('Saved')).toBeVisible();
  const [point] = await findCourierPoints(tag);
  expect(point?.lat).toBeCloseTo(town.lat, 4);
  expect(point?.lng).toBeGreaterThan(town.lng + 0.001);
});
