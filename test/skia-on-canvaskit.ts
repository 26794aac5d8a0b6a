import { JsiSkApi } from '../node_modules/@shopify/react-native-skia/lib/module/skia/web';

export * from '../node_modules/@shopify/react-native-skia/lib/module/skia/types';

export const Skia = JsiSkApi(globalThis.CanvasKit);
