const initializeCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-expo/src/preset/nativeEnvironment');

/** Adds the `CanvasKit` global, with which Skia's Jest setup draws real images. */
module.exports = class CanvasKitEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const canvasKit = await initializeCanvasKit();

    // CanvasKit runs outside Jest's sandbox, so its `instanceof Array` check rejects a gradient's `colors`.
    const { MakeLinearGradient } = canvasKit.Shader;
    canvasKit.Shader.MakeLinearGradient = (start, end, colors, ...options) =>
      MakeLinearGradient(start, end, Array.from(colors), ...options);

    this.global.CanvasKit = canvasKit;
  }
};
