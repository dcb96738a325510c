import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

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
  withAndroidManifest(config, async (mod) => {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, 'xml/network_security_config.xml'),
      xml: NETWORK_SECURITY_CONFIG,
    });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });

export default withNetworkSecurity;
