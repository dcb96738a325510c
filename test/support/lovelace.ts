import { addCleanup } from './cleanup';
import type { TestHub } from './test-hub';

/** Creates a dashboard on `hub`, which is deleted after the test. */
export async function saveLovelaceDashboard(
  hub: TestHub,
  entry: { url_path: string; title: string; require_admin?: boolean },
  config: object,
): Promise<void> {
  const { id } = await hub.sendCommand<{ id: string }>({ type: 'lovelace/dashboards/create', ...entry });
  addCleanup(async () => void (await hub.sendCommand({ type: 'lovelace/dashboards/delete', dashboard_id: id })));
  await hub.sendCommand({ type: 'lovelace/config/save', url_path: entry.url_path, config });
}
