import type { ConfigPlugin } from 'expo/config-plugins';

import { withXmlResource } from './xml-resource';

const NETWORK_SECURITY_CONFIG = {
  'network-security-config': {
    'base-config': {
      $: { cleartextTrafficPermitted: 'true' },
      'trust-anchors': { certificates: [{ $: { src: 'system' } }, { $: { src: 'user' } }] },
      // The default from targetSdk 37 rejects certificates that are in no public log, such as those of a private CA.
      certificateTransparency: { $: { enabled: 'false' } },
    },
  },
};

/**
 * Permits http and user-installed certificate authorities, which hubs on a LAN use. Android cannot limit
 * cleartext to address ranges, so the TypeScript code requires https for remote URLs.
 */
const withNetworkSecurity: ConfigPlugin = (config) =>
  withXmlResource(config, {
    resourceName: 'network_security_config',
    xml: NETWORK_SECURITY_CONFIG,
    applicationAttribute: 'android:networkSecurityConfig',
  });

export default withNetworkSecurity;
