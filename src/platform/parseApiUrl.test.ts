import { parseApiUrl } from './parseApiUrl';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.adret.test/', { allowsHttp: false })).toBe(
    'https://api.adret.test',
  );
});

test('accepts HTTP in development', () => {
  expect(parseApiUrl('http://localhost:8080', { allowsHttp: true })).toBe('http://localhost:8080');
});

test('refuses HTTP outside development', () => {
  expect(() => parseApiUrl('http://api.adret.test', { allowsHttp: false })).toThrow('https://');
});

test('names the variable when it is missing', () => {
  expect(() => parseApiUrl(undefined, { allowsHttp: true })).toThrow('EXPO_PUBLIC_API_URL');
});
