import { getAiGate, type AiGateInput } from './aiGate';

const RESETS_ON = '2027-01-14T09:00:00Z';
const FULLY_BLOCKED: AiGateInput = {
  feature: 'scans',
  accessStatus: 'none',
  isAiEnabled: false,
  isOnline: false,
  usage: { used: 30, limit: 30, resetsOn: RESETS_ON },
};
const ONLINE_SUBSCRIBER: AiGateInput = {
  ...FULLY_BLOCKED,
  accessStatus: 'active',
  isAiEnabled: true,
  isOnline: true,
};

test.each(['none', 'expired', 'pending', 'unverified'] as const)(
  'reports access status %s before any other reason',
  (accessStatus) => {
    expect(getAiGate({ ...FULLY_BLOCKED, accessStatus })).toEqual({
      status: 'noAccess',
      accessStatus,
    });
  },
);

test('reports the AI switch before the network and the quota', () => {
  expect(getAiGate({ ...FULLY_BLOCKED, accessStatus: 'active' })).toEqual({ status: 'disabled' });
});

test('reports the network before the quota', () => {
  expect(getAiGate({ ...ONLINE_SUBSCRIBER, isOnline: false })).toEqual({ status: 'offline' });
});

test('reports the reset instant after 30 of 30 scans', () => {
  expect(getAiGate(ONLINE_SUBSCRIBER)).toEqual({
    status: 'limitReached',
    feature: 'scans',
    limit: 30,
    resetsOn: RESETS_ON,
  });
});

test('is open after 29 of 30 scans', () => {
  const usage = { used: 29, limit: 30, resetsOn: RESETS_ON };

  expect(getAiGate({ ...ONLINE_SUBSCRIBER, usage })).toEqual({ status: 'open' });
});
