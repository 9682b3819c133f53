import { parseApiUrl } from './parseApiUrl';

test('accepts an https URL', () => {
  expect(parseApiUrl('https://api.test')).toBe('https://api.test');
});

test.each([undefined, '', 'http://api.test', 'api.test'])('rejects %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
