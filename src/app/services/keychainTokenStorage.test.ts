import { TurboModuleRegistry } from 'react-native';

const SERVICE = 'app.platenote.journal.token';

// Only the native module is replaced, so the library's own argument handling runs.
const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce({ ...nativeModule, getConstants: () => ({}) });
const { keychainTokenStorage } =
  jest.requireActual<typeof import('./keychainTokenStorage')>('./keychainTokenStorage');

test('reads the stored token', async () => {
  nativeModule.getGenericPasswordForOptions.mockImplementationOnce(
    async ({ service }) => service === SERVICE && { username: 'install', password: 'token' },
  );

  expect(await keychainTokenStorage.readToken()).toBe('token');
});

test('reads null when no token is stored', async () => {
  nativeModule.getGenericPasswordForOptions.mockResolvedValueOnce(false);

  expect(await keychainTokenStorage.readToken()).toBeNull();
});

test('writes a token that does not move to another device', async () => {
  await keychainTokenStorage.writeToken('token');

  expect(nativeModule.setGenericPasswordForOptions.mock.lastCall).toMatchObject([
    { service: SERVICE, accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    'install',
    'token',
  ]);
});

test('deletes the token', async () => {
  await keychainTokenStorage.deleteToken();

  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: SERVICE });
});
