import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { HUB_PORT, TEST_DOMAIN } from './constants';

function writeStorageFile(directory: string, content: { key: string; [field: string]: unknown }): void {
  fs.mkdirSync(path.join(directory, '.storage'), { recursive: true });
  fs.writeFileSync(path.join(directory, '.storage', content.key), JSON.stringify(content));
}

/** Copies `homeDirectory` and the test component into a new temporary directory, and returns its path. */
export function createConfigurationDirectory(homeDirectory: string, corsOrigins: string[]): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'real-hub-'));
  fs.cpSync(homeDirectory, directory, { recursive: true });
  fs.cpSync(path.join(__dirname, TEST_DOMAIN), path.join(directory, 'custom_components', TEST_DOMAIN), {
    recursive: true,
  });

  // The hub reverts an `http:` section in YAML after five minutes, so these settings go into its storage.
  writeStorageFile(directory, {
    key: 'http',
    version: 2,
    minor_version: 2,
    data: {
      pending: null,
      yaml_migration_done: true,
      stable: {
        server_host: ['127.0.0.1'],
        server_port: HUB_PORT,
        cors_allowed_origins: corsOrigins,
        ip_ban_enabled: true,
        login_attempts_threshold: -1,
        ssl_profile: 'modern',
        use_x_frame_options: true,
        created_at: '2026-01-01T00:00:00+00:00',
        error: null,
        error_message: null,
      },
    },
  });
  // Running the `core_config` step would add integrations that call the internet.
  writeStorageFile(directory, {
    key: 'onboarding',
    version: 4,
    data: { done: ['core_config', 'analytics', 'integration'] },
  });
  return directory;
}
