import {joinBytes} from '../bytes/bytes';
import {decodeText, guessEncodings, isUtf8} from '../documents/encoding';

const EAST_ASIAN = ['shift_jis', 'euc-jp', 'gb18030', 'big5', 'euc-kr'];
const MIN_CONFIDENCE = 30;
const SAMPLE_NAMES = 64;
const SPACE = Uint8Array.of(0x20);

/** Such names are in the code page of the computer that made the archive. */
export const guessNameEncoding = async (names: Uint8Array[]) => {
  // Few names are repeated, since the detector won't judge a short text.
  const sample = joinBytes(
    Array.from({length: SAMPLE_NAMES}, (_, index) => [
      names[Math.floor((index * names.length) / SAMPLE_NAMES)],
      SPACE,
    ]).flat(),
  );
  if (isUtf8(sample)) {
    return 'utf-8';
  }
  // The detector knows neither of the DOS code pages that Windows zips in.
  const asRussian = decodeText(sample, 'ibm866');
  if (/[А-я]{3}/.test(asRussian) && /^[ -~А-яЁё№]*$/.test(asRussian)) {
    // Hiragana is made of the same bytes, with В as every second one.
    if (!/В[А-я]В[А-я]|[ВГ][A-z]/.test(asRussian)) {
      return 'ibm866';
    }
  }
  const guesses = await guessEncodings(sample);
  const eastAsian = guesses.find(
    ({encoding, confidence}) =>
      EAST_ASIAN.includes(encoding) && confidence >= MIN_CONFIDENCE,
  );
  const isWestern = !/[^ -~]{4}/.test(asRussian);
  return eastAsian?.encoding ?? (isWestern ? 'ibm437' : guesses[0].encoding);
};
