const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ExpoEnvironment = require('jest-expo/src/preset/nativeEnvironment');

let canvasKitPromise;

/** jest-expo's environment, with CanvasKit for Skia and with Node's fetch, which the preset replaces by a stub. */
module.exports = class ScreensEnvironment extends ExpoEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKitPromise ??= initializeCanvasKit({}));
    this.global.nodeFetch = fetch;
  }
};
