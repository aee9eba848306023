const SCHEME = 'file://';

/** Percent-encodes each name, so that `#`, `?` and `%` stay part of it. */
export const uriOfPath = (path: string) =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const pathOfUri = (uri: string) =>
  decodeURIComponent(uri.slice(SCHEME.length));
