import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/renderSubscriberApp';
import { ACTIVE_ENTITLEMENT } from '@dev/testing/testAccessServer';

const ENDED_ENTITLEMENT = {
  ...ACTIVE_ENTITLEMENT,
  fullAccess: false,
  expiresAt: '2027-01-09T12:00:00Z',
};

async function openSubscription() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Subscription/);
}

async function resumeApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([type, listener]) => type === 'change' && listener('active')));
  await advanceTime();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('offers Full Access to a free user', async () => {
  await renderApp();

  await openSubscription();

  expect(screen.getByRole('button', { name: 'See Full Access' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
});

test('shows a subscriber the renewal date and the remaining uses', async () => {
  const asks = { used: 3, limit: 50, resetsOn: '2027-01-14T12:00:00Z' };
  await renderSubscriberApp({ usage: { asks } });

  await openSubscription();

  expect(screen.getByText('Renews on 2 April')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: '47 of 50 questions left' })).toBeVisible();
});

test('shows the end date after a cancellation in the store', async () => {
  const { billing, server } = await renderSubscriberApp();
  billing.manage = async () => {
    server.entitlement = { ...ACTIVE_ENTITLEMENT, willRenew: false };
  };
  await openSubscription();

  await pressButton('Manage subscription');

  expect(await screen.findByText('Ends on 2 April')).toBeVisible();
});

test('learns of an expiry on resume', async () => {
  const { server } = await renderSubscriberApp();
  await openSubscription();
  server.entitlement = ENDED_ENTITLEMENT;

  await resumeApp();

  expect(screen.getByText('Ended on 9 January')).toBeVisible();
});

test('learns of an expiry on reconnect', async () => {
  const { server, setOnline } = await renderSubscriberApp();
  await openSubscription();
  await setOnline(false);
  server.entitlement = ENDED_ENTITLEMENT;

  await setOnline(true);

  expect(screen.getByText('Ended on 9 January')).toBeVisible();
});

test('keeps access offline when the store reports no subscription', async () => {
  const { billing, setOnline } = await renderSubscriberApp();
  await openSubscription();
  await setOnline(false);

  billing.setEntitlement({ state: 'none' });
  await resumeApp();

  expect(screen.getByText('Renews on 2 April')).toBeVisible();
});

test('asks for confirmation, not for payment, after four days offline', async () => {
  const { setOnline } = await renderSubscriberApp();
  await openSubscription();
  await setOnline(false);

  jest.setSystemTime(new Date('2027-01-14T12:30'));
  await resumeApp();

  expect(screen.getByText('Waiting to be confirmed')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'See Full Access' })).toBeNull();
});
