import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import type { Billing } from '@/shared/services/billing';
import { OFFLINE_NETWORK } from '@dev/testing/createTestServices';
import { advanceTime, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestAccessServer } from '@dev/testing/testAccessServer';
import { createTestBilling, OWNED_ENTITLEMENT } from '@dev/testing/testBilling';

const ENABLE_PROMPT = 'You have Full Access. Turn on AI features to use it.';
const rejectStoreCall = () => Promise.reject(new Error('store failure'));

async function openPaywall(
  billingOverrides: Partial<Billing> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const billing = { ...createTestBilling(), ...billingOverrides };
  const server = createTestAccessServer();
  await renderApp({ ...options, services: { billing, api: server.api, ...options.services } });
  await pressButton('Add lunch');
  await pressControl('tab', 'Describe, AI');
  return { billing, server };
}

test('states the store’s price, the renewal and the fair-use limits', async () => {
  await openPaywall();

  expect(await screen.findByText('£9.99 every 3 months')).toBeVisible();
  expect(screen.getByText('Renews automatically. Cancel at any time.')).toBeVisible();
  expect(screen.getByText(/^Up to 30 scans and 50 questions in any 7 days/)).toBeVisible();
});

test('prompts to enable AI after subscribing with AI off', async () => {
  await openPaywall();

  await pressButton('Subscribe');

  expect(await screen.findByText(ENABLE_PROMPT)).toBeVisible();
});

test('returns to the AI tab after subscribing with AI on', async () => {
  await openPaywall(
    {},
    { seedJournal: (database) => updateSettings(database, { aiEnabled: true }) },
  );

  await pressButton('Subscribe');

  expect(await screen.findByRole('tab', { name: 'Describe, AI' })).toBeSelected();
});

test('says that a cancelled purchase was not charged', async () => {
  await openPaywall({ purchase: async () => 'cancelled' });

  await pressButton('Subscribe');

  expect(screen.getByText('Purchase cancelled. You haven’t been charged.')).toBeVisible();
});

test('allows another attempt after a failed purchase', async () => {
  await openPaywall({ purchase: rejectStoreCall });

  await pressButton('Subscribe');

  expect(screen.getByText(/^The purchase didn’t go through/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('offers no second purchase while one is pending', async () => {
  await openPaywall({ purchase: async () => 'pending' });

  await pressButton('Subscribe');

  expect(screen.getByText(/^Purchase pending/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('continues when a pending purchase is approved', async () => {
  const { billing } = await openPaywall({ purchase: async () => 'pending' });
  await pressButton('Subscribe');

  act(() => billing.setEntitlement(OWNED_ENTITLEMENT));
  await advanceTime();

  expect(await screen.findByText(ENABLE_PROMPT)).toBeVisible();
});

test('retries the verification, not the purchase, after a server failure', async () => {
  const { server } = await openPaywall();
  server.isStoreAvailable = false;
  await pressButton('Subscribe');
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  server.isStoreAvailable = true;

  await pressButton('Try again');

  expect(await screen.findByText(ENABLE_PROMPT)).toBeVisible();
});

test('restores a subscription that the store had not synchronized', async () => {
  const { billing } = await openPaywall();
  billing.restore = async () => {
    billing.getEntitlement = async () => OWNED_ENTITLEMENT;
    return 'restored';
  };

  await pressButton('Restore purchases');

  expect(await screen.findByText(ENABLE_PROMPT)).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(screen.getByText(/^No active subscription was found/)).toBeVisible();
});

test('says when the store does not sell the plan', async () => {
  await openPaywall({ getOffer: async () => null });

  expect(await screen.findByText(/^Full Access isn’t available from the store/)).toBeVisible();
});

test('loads the price again after a store failure', async () => {
  const getOffer = jest
    .fn(async () => ({ price: '€11,99' }))
    .mockImplementationOnce(rejectStoreCall);
  await openPaywall({ getOffer });

  await pressButton('Try again');

  expect(await screen.findByText('€11,99 every 3 months')).toBeVisible();
});

test('asks for a connection while offline', async () => {
  await openPaywall({}, { services: { network: OFFLINE_NETWORK } });

  expect(screen.getByText(/^Needs internet. Connect to see the price/)).toBeVisible();
});
