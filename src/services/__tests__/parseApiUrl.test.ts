import { parseApiUrl } from '../parseApiUrl';

it('drops surrounding spaces and trailing slashes', () => {
  expect(parseApiUrl(' https://pack.example.com:8443/ ', { allowsHttp: false })).toBe(
    'https://pack.example.com:8443',
  );
});

it('accepts HTTP where it is allowed', () => {
  expect(parseApiUrl('http://10.0.0.5:8000', { allowsHttp: true })).toBe('http://10.0.0.5:8000');
});

it.each([undefined, '', 'pack.example.com', 'http://pack.example.com', 'https://example.com/api'])(
  'rejects %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value, { allowsHttp: false })).toThrow('EXPO_PUBLIC_API_URL');
  },
);
