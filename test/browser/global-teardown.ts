export default function stopPreviewServer(): void {
  globalThis.previewServer?.close();
}
