import { buildSiteUrl, parseHostName } from '../../src/Domain/hostName';

test.each([
  ['ops.example.com', 'ops.example.com'],
  ['  Ops.Example.COM ', 'ops.example.com'],
  ['https://ops.example.com/console?page=2', 'ops.example.com'],
  ['ops.example.com.', 'ops.example.com'],
  ['http://localhost:8000/', 'localhost:8000'],
])('"%s" is the host name %s', (input, expectedHostName) => {
  expect(parseHostName(input)).toBe(expectedHostName);
});

test.each([
  '',
  'ops example.com',
  'ops..example.com',
  'user@example.com',
  'ftp://example.com',
  'example.com:0',
  'example.com:70000',
  '-ops.example.com',
])('"%s" is not a host name', input => {
  expect(parseHostName(input)).toBeNull();
});

test.each([
  ['localhost:8000', 'http'],
  ['second.localhost:8000', 'http'],
  ['192.168.1.20:8000', 'http'],
  ['172.32.0.1', 'https'],
  ['10.example.com', 'https'],
  ['localhost.example.com', 'https'],
])('a development build reaches %s over %s', (hostName, protocol) => {
  expect(buildSiteUrl(hostName, { isDevelopmentBuild: true })).toBe(
    `${protocol}://${hostName}`,
  );
});

test('a release build always uses HTTPS', () => {
  expect(buildSiteUrl('localhost:8000', { isDevelopmentBuild: false })).toBe(
    'https://localhost:8000',
  );
});
