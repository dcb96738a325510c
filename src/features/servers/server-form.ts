import * as z from 'zod/mini';
import { parseHubUrl, type UrlKind } from './hub-url';

const MAX_NAME_LENGTH = 50;
const MAX_SSID_BYTE_COUNT = 32;
const RESERVED_HEADER_NAME = /^(authorization|host|connection|upgrade|content-(type|length)|sec-websocket-.*)$/i;

const nameSchema = z.string().check(
  z.trim(),
  z.minLength(1, 'Enter a name.'),
  z.refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
);

export const registrationFormSchema = z.object({ deviceName: nameSchema });

/** An empty field is null. Any other text becomes its most likely origin. */
function createUrlSchema(urlKind: UrlKind) {
  return z.pipe(
    z.string(),
    z.transform((text, context): string | null => {
      if (text.trim() === '') return null;
      const url = parseHubUrl(text, urlKind);
      if (url.isValid) return url.origins[0];
      context.issues.push({ code: 'custom', message: url.message, input: text });
      return null;
    }),
  );
}

export const serverFormSchema = z
  .object({
    name: nameSchema,
    deviceName: nameSchema,
    internalUrl: createUrlSchema('internal'),
    externalUrl: createUrlSchema('external'),
    isCloudEnabled: z.boolean(),
    homeSsids: z.array(z.string()),
    // Entries, because the form library reads a dot in a key as a path.
    headers: z.pipe(
      z.array(z.tuple([z.string(), z.string()])),
      z.transform((entries) => Object.fromEntries(entries)),
    ),
  })
  .check(
    z.refine(({ internalUrl, externalUrl, isCloudEnabled }) => isCloudEnabled || !!internalUrl || !!externalUrl, {
      path: ['internalUrl'],
      message: 'Enter an internal or an external URL.',
    }),
  );
export type ServerFormValues = z.input<typeof serverFormSchema>;
export type ServerSettings = z.output<typeof serverFormSchema>;

/** Android's HTTP client throws on a header that is not printable ASCII. */
export const headerFormSchema = z.object({
  name: z.string().check(
    z.overwrite((name) => name.trim().replace(/\s*:$/, '')),
    z.minLength(1, "Enter the header's name."),
    z.regex(/^[\w!#$%&'*+.^`|~-]*$/, 'Use letters, digits and hyphens, without spaces.'),
    z.refine((name) => !RESERVED_HEADER_NAME.test(name), 'The app sets this header itself.'),
  ),
  value: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, "Enter the header's value."),
      z.regex(/^[\x20-\x7e]*$/, 'Use plain ASCII: no accents, curly quotes or line breaks.'),
    ),
});

export function validateSsid(ssid: string): string | undefined {
  if (ssid === '') return 'Enter the Wi-Fi name.';
  return new TextEncoder().encode(ssid).length > MAX_SSID_BYTE_COUNT ? 'This is too long for a Wi-Fi name.' : undefined;
}
