import { type PreviewServer, servePreview } from '../../dev/driver/static-server';

declare global {
  var previewServer: PreviewServer | undefined;
}

/** Exports and serves the preview once for all test files, unless `PREVIEW_URL` names a running one. */
export default async function startPreviewServer(): Promise<void> {
  if (process.env.PREVIEW_URL) return;
  globalThis.previewServer = await servePreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
