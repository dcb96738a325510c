import * as fc from 'fast-check';
import { resolveLink, UNKNOWN_LINK_ROUTE } from './service';

test.each([
  ['hearth://', '/'],
  ['hearth:///', '/'],
  ['HEARTH://inbox/', '/inbox'],
  ['hearth://assist?text=turn+on%20the%20light%26more&send=1', '/assist?text=turn%20on%20the%20light%26more'],
  ['hearth://tag/abc-1?confirmed=true&code=1234', '/tag/abc-1'],
  ['hearth://entity/light.lamp?serverId=s1&service=turn_on#x', '/entity/light.lamp?serverId=s1'],
  [
    'hearth://widgets/new?kind=sensorWidget&appWidgetId=7&entityId=lock.door',
    '/widgets/new?kind=sensorWidget&appWidgetId=7',
  ],
  ['hearth://expo-development-client/?url=http%3A%2F%2F192.168.1.2%3A8081', '/'],
  ['hearth://?__expo_url=hearth://servers/sign-in', '/'],
])('opens %s at %s', (url, route) => {
  expect(resolveLink(url)).toBe(route);
});

test.each([
  'hearth://servers/sign-in?url=https://other.example',
  'hearth://tag/a/../../backup',
  'hearth://tag/%2e%2e',
  'https://other.example/inbox',
  'not a link',
])('refuses %s', (url) => {
  expect(resolveLink(url)).toBe(UNKNOWN_LINK_ROUTE);
});

test('no query changes the route of a link or adds a parameter', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.webQueryParameters(), (text, query) => {
      expect(resolveLink(`hearth://tag/abc?${text}&${query}`)).toBe('/tag/abc');
      expect(resolveLink(`hearth://assist?text=${text}&${query}`)).toMatch(/^\/assist(\?text=[\w%*.-]+)?$/);
    }),
    { seed: 1 },
  );
});
