/**
 * What libraries name without testing for it, and why that does no harm. Before
 * adding to it, read the use: what can run needs a line in phone/polyfills.ts.
 */
export const UNREACHED: Record<string, string[] | undefined> = {
  // Streams, which we don't use, and a test that is made on `globalThis`.
  '@exodus/bytes': ['TransformStream', 'SharedArrayBuffer'],
  // A helper that nothing calls.
  '@formatjs/intl-locale': ['Intl.ListFormat'],
  '@formatjs/intl-pluralrules': ['Intl.ListFormat'],
  // Behind a test that is made on `globalThis`.
  '@react-native/js-polyfills': ['nativePerformanceNow'],
  jszip: ['MessageChannel'],
  '@shopify/react-native-skia': [
    // Its native side defines these.
    'SkiaApi',
    'SkiaViewApi',
    // For the web.
    'HTMLCanvasElement',
    'HTMLImageElement',
    'HTMLVideoElement',
    'ImageBitmap',
    'OffscreenCanvas',
    'SVGImageElement',
  ],
  // For input that is not a string.
  '@xmldom/xmldom': ['java'],
  // Every object has it, the global one too.
  'css-tree': ['hasOwnProperty'],
  // For its callback functions; we call those that end in Sync, and its streams.
  fflate: ['Worker', 'postMessage'],
  // Declared at the top of the bundle.
  'metro-runtime': ['__METRO_GLOBAL_PREFIX__'],
  // For where there is no `btoa`.
  pvtsutils: ['Buffer'],
  // Defined natively, for the web, and two enums of a view that we don't use.
  'react-native': [
    'nativeFabricUIManager',
    'document',
    'VirtualViewMode',
    'VirtualViewRenderState',
  ],
  // react-native-worklets defines it natively, in each runtime.
  'react-native-gesture-handler': ['_WORKLET'],
  // For the web and for tests.
  'react-native-reanimated': [
    'HTMLElement',
    'MutationObserver',
    'document',
    'getComputedStyle',
    'jest',
    'location',
    'structuredClone',
  ],
};
