import { parseLink } from './links';
import { parseActions, parseOptions, parsePayload, removeFormatting } from './payload';

const SENT_AT_MS = 1_000_000;

test.each([
  [{ tag: 7 }, { tag: '7' }],
  [{ group: 'Doors' }, { group: 'Doors' }],
  [
    { channel: 'Front Door', importance: 'max' },
    { channel: { id: 'alerts.front_door', name: 'Front Door', importance: 'high' } },
  ],
  [{ color: '#2DF56D' }, { color: '#2df56d' }],
  [{ color: 'rgb(1, 2, 3)' }, { color: undefined }],
  [{ notification_icon: 'mdi:garage' }, { iconName: 'garage' }],
  [{ notification_icon: 'mdi:no-such-icon' }, { iconName: undefined }],
  [
    { sticky: 'true', persistent: true, alert_once: 'True' },
    { isSticky: true, isPersistent: true, alertsOnce: true },
  ],
  [{ timeout: '600' }, { timeoutMs: 600_000 }],
  [{ timeout: '00:00:05' }, { timeoutMs: undefined }],
  [{ visibility: 'secret' }, { visibility: 'secret' }],
  [{ chronometer: true, when: 1738267025.5 }, { chronometerTimeMs: 1738267025500 }],
  [{ chronometer: true, when: 120, when_relative: true }, { chronometerTimeMs: 1_120_000 }],
  [{ when: 1738267025 }, { chronometerTimeMs: undefined }],
  [{ progress: 6, progress_max: 32 }, { progress: { current: 6, max: 32, isIndeterminate: false } }],
  [{ progress: -1 }, { progress: undefined }],
])('reads the data %j', (data, expected) => {
  expect(parseOptions(parsePayload({ message: 'Text', data }), SENT_AT_MS)).toMatchObject(expected);
});

test('reads each usable action', () => {
  const actions = [
    { action: 'URI', title: 'Open', uri: '/lovelace' },
    5,
    { title: 'No id' },
    { action: 'REPLY', authenticationRequired: true },
  ];

  expect(parseActions(parsePayload({ data: { actions } }))).toEqual([
    { id: 'URI', title: 'Open', uri: '/lovelace', isReply: false, requiresUnlock: false },
    { id: 'REPLY', title: 'REPLY', uri: undefined, isReply: true, requiresUnlock: true },
  ]);
});

test('removes formatting tags and keeps other angle brackets', () => {
  expect(removeFormatting('<b>Cold</b><br>2 < 3 <kitchen>')).toBe('Cold\n2 < 3 <kitchen>');
});

test.each([
  ['/lovelace/cameras', { kind: 'hubPath', path: '/lovelace/cameras' }],
  ['homeassistant://navigate/energy', { kind: 'hubPath', path: '/energy' }],
  ['http://hub.local:8123/local/a.jpg?v=1', { kind: 'hubPath', path: '/local/a.jpg?v=1' }],
  ['https://example.com/a', { kind: 'externalUrl', url: 'https://example.com/a' }],
  ['//example.com/a', { kind: 'externalUrl', url: 'https://example.com/a' }],
  ['http://hub.local:8123@example.com/', { kind: 'externalUrl', url: 'http://hub.local:8123@example.com/' }],
  ['entityId:lock.front_door', { kind: 'entity', entityId: 'lock.front_door' }],
  ['settings://notification_history', { kind: 'inbox' }],
  ['/api/webhook/open_door', { kind: 'unsupported' }],
  ['https://example.com/x/../api/%77ebhook/open_door', { kind: 'unsupported' }],
  ['homeassistant://call_service/lock.unlock', { kind: 'unsupported' }],
  ['hearth://confirm', { kind: 'unsupported' }],
  ['intent://scan/#Intent;end', { kind: 'unsupported' }],
  ['javascript:alert(1)', { kind: 'unsupported' }],
])('reads the link %s', (text, expected) => {
  expect(parseLink(text, { internalUrl: 'http://hub.local:8123', externalUrl: null, cloudUrl: null })).toEqual(
    expected,
  );
});
