const names = (text: string) => new Set(text.trim().split(/\s+/));

/** The lists describe this version of Hermes, which React Native brings. */
export const HERMES_VERSION = '250829098.0.10';

const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
  RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat
  parseInt undefined unescape`;

const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers Request Response URL
  URLSearchParams WebSocket XMLHttpRequest __d __r alert cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch global navigator performance process
  queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout
  window`;

/** By phone/polyfills.ts. */
const POLYFILLED_GLOBALS = 'FinalizationRegistry TextDecoder';

export const GLOBALS = names(
  `${HERMES_GLOBALS} ${REACT_NATIVE_GLOBALS} ${POLYFILLED_GLOBALS}`,
);

/** Those that start with a dot are methods, and are looked for on anything. */
export const ABSENT_MEMBERS = names(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync
  Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.RelativeTimeFormat Intl.Segmenter
  Intl.supportedValuesOf JSON.rawJSON Map.groupBy Math.f16round Math.sumPrecise Object.groupBy
  Promise.try Promise.withResolvers RegExp.escape URL.canParse URL.parse Uint8Array.fromBase64
  Uint8Array.fromHex
  .getFloat16 .throwIfAborted .toSorted .transferToFixedLength`);
