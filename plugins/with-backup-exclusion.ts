import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const EXTRACTION_RULES = { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS } };

/**
 * Excludes all app data from backup and transfer. From Android 12, `allowBackup="false"` does not stop a
 * device-to-device transfer, which would copy registrations without the Keystore keys of their credentials.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, 'xml/data_extraction_rules.xml'),
      xml: EXTRACTION_RULES,
    });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

export default withBackupExclusion;
