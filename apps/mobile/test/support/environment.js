import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';

export default class TestEnvironment extends SkiaEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit loads outside the test's realm and checks gradient colors with `instanceof Array`.
    Object.setPrototypeOf(this.global.Array.prototype, Array.prototype);
  }
}
