import { ACTIVE_ENTITLEMENT } from '@dev/testing/testAccessServer';

import {
  applyStoreState,
  getAccessStatus,
  INITIAL_ACCESS_STATE,
  type AccessState,
  type CachedEntitlement,
} from './access';

const CHECKED_AT = '2027-01-10T12:00:00.000Z';
const NEXT_DAY = new Date('2027-01-11T12:00:00Z');

function createState(changes: Partial<CachedEntitlement> = {}): AccessState {
  return {
    storeState: 'owned',
    entitlement: { ...ACTIVE_ENTITLEMENT, checkedAt: CHECKED_AT, ...changes },
  };
}

describe('getAccessStatus', () => {
  test('is none before any purchase', () => {
    expect(getAccessStatus(INITIAL_ACCESS_STATE, NEXT_DAY)).toBe('none');
  });

  test('is active 3 days after the last check', () => {
    expect(getAccessStatus(createState(), new Date('2027-01-13T12:00:00Z'))).toBe('active');
  });

  test('is unverified one second later', () => {
    expect(getAccessStatus(createState(), new Date('2027-01-13T12:00:01Z'))).toBe('unverified');
  });

  test('is active past expiresAt for a subscription that renews', () => {
    const state = createState({ expiresAt: '2027-01-11T00:00:00Z', willRenew: true });

    expect(getAccessStatus(state, NEXT_DAY)).toBe('active');
  });

  test('is expired past expiresAt for a cancelled subscription', () => {
    const state = createState({ expiresAt: '2027-01-11T00:00:00Z', willRenew: false });

    expect(getAccessStatus(state, NEXT_DAY)).toBe('expired');
  });

  test('is unverified when the server does not recognize the receipt', () => {
    const state = createState({ fullAccess: false, expiresAt: null });

    expect(getAccessStatus(state, NEXT_DAY)).toBe('unverified');
  });
});

describe('applyStoreState', () => {
  test('ends access now when the store stops listing the subscription', () => {
    expect(applyStoreState(createState(), 'none', NEXT_DAY).entitlement).toMatchObject({
      fullAccess: false,
      expiresAt: '2027-01-11T12:00:00.000Z',
    });
  });

  test('keeps an earlier end date', () => {
    const state = createState({ expiresAt: '2027-01-11T00:00:00Z' });

    expect(applyStoreState(state, 'none', NEXT_DAY).entitlement?.expiresAt).toBe(
      '2027-01-11T00:00:00.000Z',
    );
  });

  test('treats a resubscription as unverified rather than expired', () => {
    const expiredState = applyStoreState(createState(), 'none', NEXT_DAY);

    const state = applyStoreState(expiredState, 'owned', NEXT_DAY);

    expect(getAccessStatus(state, NEXT_DAY)).toBe('unverified');
  });
});
