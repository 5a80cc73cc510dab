const initializeCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');

/** Adds the `CanvasKit` global, with which Skia's Jest setup draws real images. */
module.exports = class CanvasKitEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
