import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { restrictListingsToOwner } from '../support/feedIsolation';
import { fillField, pressControl } from '../support/interactions';
import { createApprovedListing, createUniqueTitle } from '../support/listingFixtures';
import { submitSearch } from '../support/listingInteractions';
import { failRequests } from '../support/mockServer';
import { renderApp } from '../support/renderApp';
import { createUser, guestApi } from '../support/testApi';

describe('search', () => {
  test('a substring finds the listing and is highlighted', async () => {
    const { title } = await createApprovedListing({
      category: 'hire',
      title: createUniqueTitle('急招平车工包吃住'),
    });
    const suffix = title.slice(-8);
    await renderApp({ path: 'search' });

    await submitSearch(`车工 ${suffix}`);

    await screen.findByText(title);
    expect(screen.getAllByTestId('search-match').map((match) => match.props.children)).toEqual([
      '车工',
      suffix,
    ]);
  });

  test('a query without matches says what to try', async () => {
    await renderApp({ path: 'search' });

    await submitSearch(createUniqueTitle('Nothing'));

    expect(await screen.findByText('Try fewer or shorter words.')).toBeOnTheScreen();
  });

  test('a query that names a kind of listing leads to its category', async () => {
    await renderApp({ path: 'search' });
    await submitSearch('找工作');

    await pressControl('See all');

    expect(await screen.findByRole('heading', { name: 'Hiring' })).toBeOnTheScreen();
  });

  test('a query without matches in its category continues in all categories', async () => {
    const { title } = await createApprovedListing({ category: 'sell' });
    await renderApp({ path: 'listings?category=hire' });
    await submitSearch(title);

    await pressControl('Search all categories');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a query over the limit is refused with the limit', async () => {
    await renderApp({ path: 'search' });

    await submitSearch('车'.repeat(101));

    expect(await screen.findByText('A search can have at most 100 characters.')).toBeOnTheScreen();
  });

  test('a recent search survives a restart and can be repeated', async () => {
    const { title } = await createApprovedListing();
    const suffix = title.slice(-8);
    const app = await renderApp({ path: 'search' });
    await submitSearch(suffix);
    await app.restart('search');

    await pressControl(suffix);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function openTwoJobs() {
    const owner = await createUser();
    const [areaName = ''] = (await guestApi.get('/config')).town.areas;
    const job = { category: 'hire', priceUnit: 'month' } as const;
    const lowPaid = await createApprovedListing({ ...job, priceFen: 400_000, areaName }, owner);
    const highPaid = await createApprovedListing({ ...job, priceFen: 900_000 }, owner);
    await renderApp({ path: `listings?category=hire&ownerId=${owner.user.id}` });
    await screen.findByText(lowPaid.title);
    return { lowPaid, highPaid, areaName };
  }

  test('a minimum salary leaves out lower ones', async () => {
    const { lowPaid, highPaid } = await openTwoJobs();

    await pressControl('Salary');
    await fillField('Minimum', '5,000');
    await pressControl('Show results');

    await screen.findByRole('button', { name: 'From ¥5000/mo', selected: true });
    expect(await screen.findByText(highPaid.title)).toBeOnTheScreen();
    expect(screen.queryByText(lowPaid.title)).toBeNull();
  });

  test('a reversed range is reported beside the maximum', async () => {
    await openTwoJobs();
    await pressControl('Salary');
    await fillField('Minimum', '5000');
    await fillField('Maximum', '100');

    await pressControl('Show results');

    expect(await screen.findByText('This is below the lower amount')).toBeOnTheScreen();
  });

  test('an amount that was not applied is gone when the sheet reopens', async () => {
    await openTwoJobs();
    await pressControl('Salary');
    await fillField('Minimum', '5000');
    await pressControl('Dismiss');
    await waitFor(() => expect(screen.queryAllByLabelText('Minimum').length).toBe(0));

    await pressControl('Salary');

    expect(await screen.findByLabelText('Minimum')).toHaveDisplayValue('');
  });

  test('an area leaves out other areas', async () => {
    const { lowPaid, highPaid, areaName } = await openTwoJobs();

    await pressControl('Area');
    await pressControl(areaName);

    await waitFor(() => expect(screen.queryByText(highPaid.title)).toBeNull());
    expect(await screen.findByText(lowPaid.title)).toBeOnTheScreen();
  });

  test('choosing homes for sale drops a monthly price range', async () => {
    await renderApp({ path: 'listings?category=propertyOffer' });
    await pressControl('Price');
    await fillField('Maximum', '800');
    await pressControl('Show results');
    await screen.findByRole('button', { name: /¥800/ });

    await pressControl('Rent or sale');
    await pressControl('Property for sale');

    expect(await screen.findByRole('button', { name: 'Price' })).toBeOnTheScreen();
  });

  test('filters without matches can be cleared', async () => {
    const { lowPaid } = await openTwoJobs();
    await pressControl('Salary');
    await fillField('Maximum', '1');
    await pressControl('Show results');

    await pressControl('Clear filters');

    expect(await screen.findByText(lowPaid.title)).toBeOnTheScreen();
  });
});

test('Home reports a failed load and recovers on retry', async () => {
  const { title, ownerId } = await createApprovedListing();
  restrictListingsToOwner(ownerId);
  const restoreRequests = failRequests('get', '/listings');
  await renderApp();
  await screen.findByText('The service is unavailable.');
  restoreRequests();

  await pressControl('Retry');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a failed refresh keeps the loaded listings', async () => {
  const { title, ownerId } = await createApprovedListing();
  restrictListingsToOwner(ownerId);
  await renderApp();
  await screen.findByText(title);
  failRequests('get', '/listings');

  fireEvent(screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');

  expect(await screen.findByText('The service is unavailable.')).toBeOnTheScreen();
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a link with an unknown category shows all listings', async () => {
  await renderApp({ path: 'listings?category=unknown' });

  expect(await screen.findByRole('heading', { name: 'All listings' })).toBeOnTheScreen();
});
