// CanvasKit loads outside the test's realm and checks gradient colors with `instanceof Array`.
Object.defineProperty(Array, Symbol.hasInstance, { value: Array.isArray });

export { default } from '@shopify/react-native-skia/jestEnv.js';
