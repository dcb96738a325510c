import { getAlertTone } from './alert-tone';
import { parseOptions } from './payload';

test.each([
  [{}, 'primary'],
  [{ importance: 'high' }, 'alert'],
  [{ importance: 'high', color: 'green' }, 'secure'],
  [{ color: '#ff0000' }, 'alert'],
  [{ color: '#ff0022' }, 'alert'],
  [{ color: '#ff8800' }, 'transition'],
  [{ color: '#2196f3' }, 'cool'],
  [{ color: '#808080' }, 'neutral'],
  [{ color: 'aqua' }, 'fan'],
  [{ color: 'lime' }, 'secure'],
  [{ color: 'navy' }, 'cool'],
  [{ color: 'silver' }, 'neutral'],
])('an alert with the data %j has the tone %s', (data, expectedTone) => {
  expect(getAlertTone(parseOptions({ title: '', message: 'Leak', data }, 0))).toBe(expectedTone);
});
