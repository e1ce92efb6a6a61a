import { resolveApiUrl } from '@/lib/apiUrl';

test('a configured address is used without its trailing slash', () => {
  expect(resolveApiUrl({ apiUrl: 'https://api.example.com/' })).toBe('https://api.example.com');
});

test("without one, the server is on Metro's host", () => {
  expect(resolveApiUrl({ apiPort: '8080' }, '192.168.1.5:8081')).toBe('http://192.168.1.5:8080');
});

test('a release without an address names the missing setting', () => {
  expect(() => resolveApiUrl({ apiPort: '8080' })).toThrow('API_URL');
});
