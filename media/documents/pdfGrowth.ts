import {codeAt, indexOfCode} from '../bytes/bytes';
import {inflateUpTo, MAX_DEFLATE_GROWTH} from '../bytes/inflate';
import {Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {amountText} from '../fields/units';
import {sumOf} from '../numbers';
import {messages} from './messages';

const BASE_LIMIT_BYTES = 32e6;
const LIMIT_PER_FILE_BYTE = 10;
const DICTIONARY_WITHIN = 4096;

/** Only these streams are unpacked: pages' contents and pictures never are. */
const STRUCTURE = /\/(ObjStm|XRef|First|XML)\b/;
const GROWING_FILTER = /\/(Flate|LZW|RunLength)Decode/g;

const structureStreamsOf = (bytes: Uint8Array) => {
  const streams: {filters: string[]; packed: Uint8Array}[] = [];
  for (let from = 0, at; (at = indexOfCode(bytes, 'stream', from)) >= 0;) {
    const start = Math.max(from, at - DICTIONARY_WITHIN);
    const before = codeAt(bytes, start, at - start);
    const lineEnd = /^\r?\n?/.exec(codeAt(bytes, at + 6, 2))![0];
    from = at + 6 + lineEnd.length;
    if (before.trimEnd().endsWith('>>')) {
      const found = indexOfCode(bytes, 'endstream', from);
      const packed = bytes.subarray(from, found < 0 ? undefined : found);
      const dictionary = before.slice(before.lastIndexOf(' obj') + 1);
      if (STRUCTURE.test(dictionary)) {
        streams.push({filters: dictionary.match(GROWING_FILTER) ?? [], packed});
      }
      from += packed.length + 'endstream'.length;
    }
  }
  return streams.filter(({filters}) => filters.length > 0);
};

/** The library unpacks with no limit and no hook, so its work is sized first. */
export const refuseRunawayGrowth = async (bytes: Uint8Array) => {
  const streams = structureStreamsOf(bytes);
  if (streams.some(({filters}) => filters.length > 1)) {
    throw new Failure(messages.pdfPackedTwice());
  }
  const limitBytes = BASE_LIMIT_BYTES + LIMIT_PER_FILE_BYTE * bytes.length;
  let allowed = limitBytes;
  let unsized = sumOf(streams.map(({packed}) => packed.length));
  for (const {packed} of streams) {
    if (unsized * MAX_DEFLATE_GROWTH <= allowed) {
      return;
    }
    allowed -= (await inflateUpTo(packed, allowed)).length;
    unsized -= packed.length;
    if (allowed < 0) {
      const limit = amountText(limitBytes, 'bytes', PLAIN);
      throw new Failure(messages.pdfGrows({limit}));
    }
  }
};
