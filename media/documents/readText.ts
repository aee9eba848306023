import {sourceOfBytes, type ByteSource} from '../bytes/ByteSource';
import type {TextMeta} from '../model/documents';
import {countLines} from './countLines';
import {decodeText, encodingOf, type ReadOptions} from './encoding';
import {messages} from './messages';

const MAX_CONTENT_BYTES = 1e6;

/** A longer file opens at once, and has its lines counted on request. */
const MAX_COUNTED_BYTES = 8e6;

export const readText = async (
  source: ByteSource,
  options: ReadOptions = {},
): Promise<TextMeta> => {
  const bytes = await source.read(0, MAX_CONTENT_BYTES);
  const isCut = bytes.length < source.sizeBytes;
  const facts = await encodingOf(bytes, isCut, options.encoding);
  const whole = isCut ? source : sourceOfBytes(bytes);
  const counted =
    source.sizeBytes <= MAX_COUNTED_BYTES
      ? await countLines(whole, facts.encoding, options)
      : undefined;
  return {
    ...facts,
    ...counted?.facts,
    ...(isCut && {truncated: true, warnings: [messages.onlyStart()]}),
    content: decodeText(bytes, facts.encoding, isCut),
  };
};
