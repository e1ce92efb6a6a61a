import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStoreWithMenu, placeOrder } from '../support/foodFixtures';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

type App = Awaited<ReturnType<typeof renderApp>>;

function waitForRinging({ adapters }: App, isRinging: boolean) {
  return waitFor(() => expect(adapters.orderAlert.isRinging).toBe(isRinging));
}

async function openEmptyConsole() {
  const shop = await createStoreWithMenu();
  const app = await renderApp({ user: shop.merchant, path: 'merchant' });
  await screen.findByText('No new orders');
  return { shop, app };
}

async function openWithWaitingOrder(path: string) {
  const shop = await createStoreWithMenu();
  await placeOrder(await createUser(), shop);
  const app = await renderApp({ user: shop.merchant, path });
  await waitForRinging(app, true);
  return app;
}

test('a new order starts the ringing', async () => {
  const { shop, app } = await openEmptyConsole();
  expect(app.adapters.orderAlert.isRinging).toBe(false);

  await placeOrder(await createUser(), shop);

  await waitForRinging(app, true);
});

test('accepting the order stops the ringing', async () => {
  const app = await openWithWaitingOrder('merchant');

  await pressControl('Accept 001');

  await waitForRinging(app, false);
});

test('the ringing stops in the background', async () => {
  const app = await openWithWaitingOrder('food');

  await app.setAppState('background');

  await waitForRinging(app, false);
});

test('the ringing stops offline', async () => {
  const app = await openWithWaitingOrder('merchant');

  await app.setOnline(false);

  await waitForRinging(app, false);
});

test('outside the console a banner opens the queue', async () => {
  await openWithWaitingOrder('food');

  await pressControl('1 new order waiting');

  expect(await screen.findByLabelText('Accept 001')).toBeOnTheScreen();
});

test('the banner returns to the new orders of a console that was left on another tab', async () => {
  await openWithWaitingOrder('merchant');
  await pressControl('Today', 'tab');
  await pressControl('Store settings');

  await pressControl('1 new order waiting');

  expect(await screen.findByLabelText('Accept 001')).toBeOnTheScreen();
});

test('the header of a screen moves down by the height of the banner', async () => {
  await openWithWaitingOrder('merchant/menu');
  await screen.findByText('Noodles');

  fireEvent(screen.getByTestId('new-order-alert'), 'layout', {
    nativeEvent: { layout: { height: 56 } },
  });

  expect(screen.getByTestId('menu-management')).toHaveStyle({ paddingTop: 56 });
});

test('the screen stays awake only while the console is open', async () => {
  const { app } = await openEmptyConsole();
  await waitFor(() => expect(app.adapters.orderAlert.isScreenAwake).toBe(true));

  await app.pressAndroidBack();

  await waitFor(() => expect(app.adapters.orderAlert.isScreenAwake).toBe(false));
});
