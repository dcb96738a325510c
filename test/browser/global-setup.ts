import { type PreviewServer, servePreview } from '../../dev/driver/static-server';

declare global {
  var previewServer: PreviewServer | undefined;
}

/** Exports and serves the preview once for all test files, unless `PREVIEW_URL` names a running one. */
export default async function startPreviewServer(): Promise<void> {
  if (process.env.PREVIEW_URL) return;
  // With inline requires, the entry imports its first chunk before Expo has installed the chunk loader.
  process.env.EXPO_NO_BUNDLE_SPLITTING = '1';
  globalThis.previewServer = await servePreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
