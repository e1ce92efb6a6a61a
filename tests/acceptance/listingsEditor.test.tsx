import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { completeSignIn, fillField, pressControl } from '../support/interactions';
import {
  createApprovedListing,
  createUniqueTitle,
  getOnlyListing,
  listOwnListings,
} from '../support/listingFixtures';
import { fillRequiredFields, submitListing } from '../support/listingInteractions';
import { loseNextResponse } from '../support/lostResponse';
import { failRequests, sentRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser } from '../support/testApi';

async function openEditor(category = 'sell') {
  const user = await createUser();
  return { user, app: await renderApp({ user, path: `post?category=${category}` }) };
}

/** Submits the form once; the server creates the listing, but its response is lost. */
async function submitWithLostResponse(): Promise<void> {
  loseNextResponse('/listings');
  await pressControl('Submit for review');
  await screen.findByText(/connection|network|reach/i);
}

async function submitWithExpiredSession(): Promise<void> {
  failRequests('post', '/listings', 401, { code: 'unauthorized', message: 'Sign in again.' });
  await pressControl('Submit for review');
}

describe('validation', () => {
  test('a short title is reported beside the field and nothing is sent', async () => {
    await openEditor();
    await fillRequiredFields('自行车');

    await pressControl('Submit for review');

    expect(await screen.findByText('Enter at least 4 characters')).toBeOnTheScreen();
    expect(sentRequests).not.toContain('POST /listings');
  });

  test('an input method can compose past the title limit and commit the 40th character', async () => {
    const { user } = await openEditor();
    const prefix = '车'.repeat(39);
    await fillRequiredFields(`${prefix}huang`);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(`${prefix}huang`);
    expect(screen.getByLabelText('Title')).not.toHaveProp('maxLength');

    await fillField('Title', `${prefix}黄`);
    await submitListing();

    expect((await getOnlyListing(user)).title).toBe(`${prefix}黄`);
  });

  test.each([
    ['19.90', 1990],
    ['154.80', 15480],
  ])('the price %s is saved as %d fen', async (price, expectedFen) => {
    const { user } = await openEditor();
    await fillRequiredFields(createUniqueTitle());
    await fillField('Price', price);

    await submitListing();

    expect((await getOnlyListing(user)).priceFen).toBe(expectedFen);
  });

  test("the server's field error appears beside that field", async () => {
    await openEditor();
    failRequests('post', '/listings', 422, {
      code: 'invalid',
      message: 'Check the form.',
      fields: { priceFen: 'Too high' },
    });
    await fillRequiredFields(createUniqueTitle());

    await pressControl('Submit for review');

    expect(await screen.findByText('Too high')).toBeOnTheScreen();
  });
});

test('a keystroke re-renders only its own field', async () => {
  await openEditor();
  await screen.findByRole('button', { name: /Polish/i });
  // A component's render creates a new props object for its host element.
  const getInputProps = () =>
    ['Title', 'Description', 'Price', 'Contact phone'].map(
      (label) => screen.getByLabelText(label).props,
    );
  const previousProps = getInputProps();

  // Synchronous, so that no response can render the form between the two readings.
  fireEvent.changeText(screen.getByLabelText('Title'), '自');

  expect(getInputProps().map((props, index) => props !== previousProps[index])).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a property sale is saved with its deal and a total price', async () => {
  const { user } = await openEditor('propertyOffer');
  await fillRequiredFields(createUniqueTitle('Flat'));
  await pressControl('Property for sale', 'tab');
  await fillField('Price', '680,000');

  await submitListing();

  expect(await getOnlyListing(user)).toMatchObject({
    propertyDeal: 'sale',
    priceUnit: 'total',
    priceFen: 68_000_000,
  });
});

test('a location chosen on the map is saved', async () => {
  const { user } = await openEditor();
  await fillRequiredFields(createUniqueTitle());
  await pressControl(/^Location/);
  await pressControl('Confirm location');

  await submitListing();

  expect(await getOnlyListing(user)).toMatchObject({
    lat: expect.any(Number),
    lng: expect.any(Number),
  });
});

test('editing an approved listing returns it to pending', async () => {
  const user = await createUser();
  const { id } = await createApprovedListing({ priceFen: 1990 }, user);
  await renderApp({ user, path: `post?listingId=${id}` });
  await fillField('Title', 'A corrected title');

  await submitListing();

  expect(await getOnlyListing(user)).toMatchObject({
    title: 'A corrected title',
    status: 'pending',
    priceFen: 1990,
  });
});

test('submitting an approved listing without changes keeps it published', async () => {
  const user = await createUser();
  const { id } = await createApprovedListing({ priceFen: 1990 }, user);
  await renderApp({ user, path: `post?listingId=${id}` });

  await pressControl('Submit for review');

  await screen.findByText(/Nothing has changed/);
  expect(await getOnlyListing(user)).toMatchObject({ status: 'approved' });
});

test("another user's listing does not open in the editor", async () => {
  const { id } = await createApprovedListing();

  await renderApp({ user: await createUser(), path: `post?listingId=${id}` });

  expect(await screen.findByText('This listing cannot be edited')).toBeOnTheScreen();
});

describe('drafts', () => {
  test('a draft survives a restart and opens from My Posts while offline', async () => {
    const { app } = await openEditor();
    await fillField('Title', 'Half-written title');
    await screen.findByText('Draft saved');
    await app.setOnline(false);

    await app.restart('my-posts');
    await pressControl('Continue');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half-written title');
    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });

  test('leaving the editor right after a keystroke keeps it', async () => {
    const { app } = await openEditor();
    await fillField('Title', 'Typed just now');

    await pressControl('Back');
    await app.openLink('my-posts');

    expect(await screen.findByText('Typed just now')).toBeOnTheScreen();
  });

  test('an expired session keeps the draft for its account only', async () => {
    const { user, app } = await openEditor();
    await fillRequiredFields('Private draft');
    await submitWithExpiredSession();
    await screen.findByLabelText('Phone number');
    screen.unmount();

    await renderApp({ user: await createUser(), path: 'my-posts' });
    await screen.findByText('No posts yet — publish the first one');
    expect(screen.queryByText('Private draft')).toBeNull();
    screen.unmount();

    await renderApp({
      user: await createUser({ phone: user.user.phone }),
      path: 'my-posts',
      adapters: app.adapters,
    });
    expect(await screen.findByText('Private draft')).toBeOnTheScreen();
  });

  test('signing in after the session expired returns to the filled form', async () => {
    const { user } = await openEditor();
    await fillRequiredFields('Interrupted draft');
    await submitWithExpiredSession();

    await completeSignIn(user.user.phone);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Interrupted draft');
  });

  test('a successful submission deletes the draft', async () => {
    await openEditor();
    await fillRequiredFields(createUniqueTitle());
    await screen.findByText('Draft saved');

    await submitListing();

    await waitFor(() => expect(screen.queryByTestId('draft-card')).toBeNull());
  });

  test('resubmitting after a lost response and a restart creates no duplicate', async () => {
    const { user, app } = await openEditor();
    await fillRequiredFields(createUniqueTitle());
    await submitWithLostResponse();

    await app.restart('my-posts');
    await pressControl('Continue');
    await submitListing();

    expect(await listOwnListings(user)).toHaveLength(1);
  });

  test('changes made after a lost response become an edit of the listing that exists', async () => {
    const { user } = await openEditor();
    await fillRequiredFields('The first title');
    await submitWithLostResponse();
    await fillField('Title', 'The second title');

    await pressControl('Submit for review');
    await screen.findByRole('heading', { name: 'The first title' });
    await pressControl('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('The second title');
    expect(await listOwnListings(user)).toHaveLength(1);
  });
});
