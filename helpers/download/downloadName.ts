import {utf8toString} from '@exodus/bytes/utf8.js';
import {codeAt} from '../../media/bytes/bytes';
import {safeFileName} from '../../media/fileName';
import {bytesOfEscaped} from './percentEncoding';

const MAX_NAME_CHARACTERS = 2000;

// The two forms of RFC 6266: filename*=UTF-8''na%C3%AFve and filename="naive".
const EXTENDED_NAME = /(?:^|;)\s*filename\*\s*=\s*"?[\w-]+'[\w-]*'([^;"]+)/i;
const PLAIN_NAME = /(?:^|;)\s*filename\s*=\s*(?:"((?:\\.|[^"\\])*)"|([^;]+))/i;

/** Servers send UTF-8 escaped or raw, and old ones send Latin-1. */
const decoded = (name: string) => {
  if (/[\u0100-\uffff]/.test(name)) {
    return name;
  }
  const bytes = bytesOfEscaped(name);
  try {
    return utf8toString(bytes);
  } catch {
    return codeAt(bytes, 0, MAX_NAME_CHARACTERS);
  }
};

const nameInHeader = (disposition: string) => {
  const [, quoted, bare] = PLAIN_NAME.exec(disposition) ?? [];
  return (
    EXTENDED_NAME.exec(disposition)?.[1] ??
    quoted?.replace(/\\(["\\])/g, '$1') ??
    bare
  );
};

/** The server's name for a file, or else the URL's, without any folders. */
export const downloadName = (lastSegment: string, disposition = '') => {
  const names = [nameInHeader(disposition) ?? '', lastSegment].map(name =>
    decoded(name).split(/[/\\]/).pop()?.trim(),
  );
  return safeFileName(names.find(Boolean) ?? 'download');
};
