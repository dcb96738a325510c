import { startFakeHub, TestPhone } from '../../test/support/test-phone';
import { createAuthorization, getClientId, readAuthorizationCode } from './authorization';

async function startAuthorization(version?: string) {
  const hub = await startFakeHub({ version });
  return createAuthorization(new TestPhone().platform, { url: hub.url, headers: {} });
}

test.each([
  ['http://192.168.1.10:8123', 'http://192.168.1.10:8123/companion-app'],
  ['http://[fd00::1]:8123', 'http://[fd00::1]:8123/companion-app'],
  ['https://home.example.com', 'https://home.example.com/companion-app'],
  ['http://100.101.102.103:8123', 'http://localhost/companion-app'],
  ['https://203.0.113.7', 'http://localhost/companion-app'],
])('the client id for %s is %s', (hubUrl, clientId) => {
  expect(getClientId(hubUrl)).toBe(clientId);
});

test.each([
  ['2027.1.0', 'S256'],
  ['2025.1.0', null],
])('hub version %s gets code_challenge_method %s', async (version, method) => {
  const { authorizeUrl } = await startAuthorization(version);

  expect(new URL(authorizeUrl).searchParams.get('code_challenge_method')).toBe(method);
});

test('refuses a redirect with another state', async () => {
  const authorization = await startAuthorization();

  expect(() => readAuthorizationCode(authorization, `${authorization.redirectUri}?code=abc&state=other`)).toThrow(
    'The redirect does not match redirect_uri and state.',
  );
});
