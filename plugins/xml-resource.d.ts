import type { ConfigPlugin } from 'expo/config-plugins';

/** Writes res/xml/<resourceName>.xml, and refers to it from `applicationAttribute` of the manifest's `<application>`. */
export const withXmlResource: ConfigPlugin<{ resourceName: string; xml: object; applicationAttribute: string }>;
