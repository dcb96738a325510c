import { headerFormSchema, registrationFormSchema } from './server-form';

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(51), 'Use at most 50 characters.'],
])('refuses the device name %j', (deviceName, message) => {
  expect(registrationFormSchema.safeParse({ deviceName }).error?.issues[0]?.message).toBe(message);
});

test('counts an emoji in a device name as one character', () => {
  expect(registrationFormSchema.safeParse({ deviceName: '📱'.repeat(50) }).success).toBe(true);
});

test('removes padding and a pasted colon from a header', () => {
  expect(headerFormSchema.parse({ name: ' X-Token: ', value: ' abc\n' })).toEqual({ name: 'X-Token', value: 'abc' });
});

test.each([
  ['X Token', 'abc', 'Use letters, digits and hyphens, without spaces.'],
  ['authorization', 'abc', 'The app sets this header itself.'],
  ['X-Token', 'a\r\nb', 'Use plain ASCII: no accents, curly quotes or line breaks.'],
  ['X-Token', 'café', 'Use plain ASCII: no accents, curly quotes or line breaks.'],
])('refuses the header %j: %j', (name, value, message) => {
  expect(headerFormSchema.safeParse({ name, value }).error?.issues[0]?.message).toBe(message);
});
