import type { ConfigPlugin } from 'expo/config-plugins';

import { withXmlResource } from './xml-resource';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const EXTRACTION_RULES = { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS } };

/**
 * Excludes all app data from backup and transfer. From Android 12, `allowBackup="false"` does not stop a
 * device-to-device transfer, which would copy registrations without the Keystore keys of their credentials.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withXmlResource(config, {
    resourceName: 'data_extraction_rules',
    xml: EXTRACTION_RULES,
    applicationAttribute: 'android:dataExtractionRules',
  });

export default withBackupExclusion;
