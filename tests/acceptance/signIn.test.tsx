import { screen } from '@testing-library/react-native';

import { completeSignIn } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createRandomPhone } from '../support/testApi';

test('a new phone number signs in with the code it received', async () => {
  await renderApp({ path: 'sign-in' });

  await completeSignIn(createRandomPhone());

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});
