import {toBase64} from '@exodus/bytes/base64.js';
import {Failure} from '../../media/failure';
import {messages} from './messages';
import {bytesOfEscaped, escaped} from './percentEncoding';

interface Address {
  /** Percent-encoded, without user name, password or fragment. */
  url: string;
  /** Also without the query, where signed links keep their secrets. */
  sourceUrl: string;
  /** The last part of the path, still percent-encoded. */
  lastSegment: string;
  /** The user name and password as an Authorization header. */
  authorization?: string;
}

// Parsed by hand, since React Native's URL class implements too little.
const SCHEME = /^([a-z][a-z\d+-]*):(?!\d)/i;
const PARTS = /^(https?):\/\/(?:([^/?#\\]*)@)?([^/?#]+)([^?#]*)([^#]*)/i;
const HOST = /^(?:\[[\da-f:.]+\]|[\p{L}\p{M}\p{N}_.-]+)(?::(\d{1,5}))?$/iu;
const MAX_PORT = 65535;

const basicAuthorization = (user: string) =>
  `Basic ${toBase64(bytesOfEscaped(escaped(user.includes(':') ? user : `${user}:`)))}`;

/** Reads a typed or pasted URL. Throws a `Failure` that says what is wrong. */
export const parseAddress = (typed: string): Address => {
  const text = typed.trim();
  if (text === '') {
    throw new Failure(messages.noAddress());
  }
  if (!/^https?$/i.test(SCHEME.exec(text)?.[1] ?? 'http')) {
    throw new Failure(messages.otherScheme());
  }
  const [, scheme, user, host = '', path, query] = PARTS.exec(text) ?? [];
  const hostParts = HOST.exec(host);
  if (
    !hostParts ||
    Number(hostParts[1]) > MAX_PORT ||
    /[\p{Cc}\p{Cs}]/u.test(text)
  ) {
    throw new Failure(messages.invalidAddress());
  }
  const sourceUrl = `${scheme.toLowerCase()}://${host}${escaped(path || '/')}`;
  return {
    url: sourceUrl + escaped(query),
    sourceUrl,
    lastSegment: escaped(path.slice(path.lastIndexOf('/') + 1)),
    authorization: user ? basicAuthorization(user) : undefined,
  };
};
