import {bytesOfCode} from '../bytes/bytes';
import type {TagFacts} from '../core/probeOperations';

type Value = TagFacts[number][1];

const SAMPLE_BYTES = 2048;
/** No Western word has four accented letters in a row, nor one like `Ã©`. */
const NOT_WESTERN = /[\x80-\xff]{4}|[\xc2\xc3][\x80-\xbf]/;
/** A name or two, capitalised, which is too little for the detector. */
const CYRILLIC_WORDS = /^(?=.{0,24}$)([\xc0-\xdf][\xe0-\xff]{2,}( |$))+$/;

const latin1Of = (value: Value) =>
  typeof value === 'string'
    ? value
    : value.map(byte => String.fromCharCode(byte)).join('');

/** Older programs wrote their own code page into ID3 tags marked as Latin-1. */
const isMislabelled = (text: string) =>
  NOT_WESTERN.test(text) && !/[\u0100-\uffff]/.test(text);

/** Finds how to read the tags that are not UTF-8, judging all of them together. */
export const chooseTagDecoding = async (values: Value[], isId3: boolean) => {
  const isLegacy = (value: Value) =>
    typeof value === 'string'
      ? isId3 && isMislabelled(value)
      : value.some(byte => byte >= 0x80);
  const legacy = values.filter(isLegacy).map(latin1Of).join(' ');
  if (!legacy) {
    return {textOf: latin1Of};
  }
  const {decodeText, guessEncodings, isUtf8} =
    await import('../documents/encoding');
  // The text is repeated, since the detector won't judge a short one.
  const sample = bytesOfCode(
    `${legacy} `.repeat(Math.ceil(SAMPLE_BYTES / legacy.length)),
  );
  const isWestern = !/[\x80-\xff]{3}|([\x81-\x9f][^ ]){2}/.test(legacy);
  const guess = async () => {
    if (isWestern || CYRILLIC_WORDS.test(legacy)) {
      return isWestern ? 'windows-1252' : 'windows-1251';
    }
    return (await guessEncodings(sample))[0]?.encoding ?? 'windows-1252';
  };
  const guessedEncoding = isUtf8(sample) ? undefined : await guess();
  return {
    guessedEncoding,
    textOf: (value: Value) =>
      isLegacy(value)
        ? decodeText(bytesOfCode(latin1Of(value)), guessedEncoding ?? 'utf-8')
        : latin1Of(value),
  };
};
