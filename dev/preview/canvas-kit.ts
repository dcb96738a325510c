import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { ServerConnection } from '../../src/connection/server-connection';
import type { Runtime } from '../../src/runtime/create-runtime';

const MAX_CONNECTION_WAIT_MS = 3_000;

function loadCanvasKit(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
}

function waitForStatusChange({ status }: ServerConnection): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = status.subscribe(finishWaiting);
    const timeout = setTimeout(finishWaiting, MAX_CONNECTION_WAIT_MS);
    function finishWaiting(): void {
      unsubscribe();
      clearTimeout(timeout);
      resolve();
    }
  });
}

/** The page takes no input meanwhile, because a chart that renders without CanvasKit throws. */
async function loadAfterConnecting(connection: ServerConnection): Promise<void> {
  document.body.inert = true;
  if (connection.status.get().state === 'connecting') await waitForStatusChange(connection);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 }));
  await loadCanvasKit();
  document.body.inert = false;
}

/**
 * Loads the 8 MB of WebAssembly that stand in for the Skia of a phone, and resolves when the app may render. The
 * dashboard draws no chart, so it does not wait. A TV does, since its first focus needs a page that takes input.
 */
export async function prepareCharts({ connections, platform }: Runtime): Promise<void> {
  const connection = connections.selected.get();
  if (connection && window.location.pathname === '/' && !platform.device.info.isTv)
    void loadAfterConnecting(connection);
  else await loadCanvasKit();
}
