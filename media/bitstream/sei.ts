import {codeAt, viewOf} from '../bytes/bytes';
import {ignoringDamage} from '../bytes/damage';
import {type BitstreamFacts} from './BitstreamFacts';

type MessageReader = (message: Uint8Array, facts: BitstreamFacts) => void;

const MAX_SETTINGS_BYTES = 8192;

/** An ITU-T T.35 message starts with its country, its provider and its kind. */
export const readRegisteredData: MessageReader = (message, facts) => {
  const start = codeAt(message, 0, 8);
  if (start.startsWith('\xb5\x00\x3c\x00\x01\x04')) {
    facts.hasHdr10Plus = true;
  } else if (start.startsWith('\xb5\x00\x3b\x00\x00\x08\x00')) {
    facts.hasDolbyVisionRpu = true;
  } else if (start === '\xb5\x00\x31GA94\x03') {
    facts.hasClosedCaptions = true;
  }
};

export const readLightLevels: MessageReader = (message, facts) => {
  const view = viewOf(message);
  [facts.maxCLL, facts.maxFALL] = [view.getUint16(0), view.getUint16(2)];
};

/** SEI and AV1 lay a mastering display out alike, but order and scale it apart. */
export const masteringReader =
  (order: number[], [xyScale, maxScale, minScale]: number[]): MessageReader =>
  (message, facts) => {
    const view = viewOf(message);
    facts.mastering = {
      chromaticities: order.map(i => view.getUint16(2 * i) / xyScale),
      maxLuminance: view.getUint32(16) / maxScale,
      minLuminance: view.getUint32(20) / minScale,
    };
  };

const readEncoderNote: MessageReader = (message, facts) => {
  const [, name, version, settings] =
    /^(x26[45]) (?:\(build \d+\) )?- ([^:]+?)(?::| - ).*? options: ([ -~]*)/.exec(
      codeAt(message, 16, MAX_SETTINGS_BYTES),
    ) ?? [];
  if (name) {
    facts.encoder = `${name} ${version}`;
    facts.encoderSettings = settings;
  }
};

const READERS: Record<number, MessageReader | undefined> = {
  4: readRegisteredData,
  5: readEncoderNote,
  137: masteringReader([4, 5, 0, 1, 2, 3, 6, 7], [50000, 10000, 10000]),
  144: readLightLevels,
  147: (message, facts) => (facts.preferredTransfer = message[0]),
};

/** Reads the messages of one H.264 or HEVC SEI unit. */
export const readSei = (payload: Uint8Array, facts: BitstreamFacts) => {
  let at = 0;
  const nextNumber = () => {
    let sum = 0;
    for (; payload[at] === 255; at++) {
      sum += 255;
    }
    return sum + payload[at++];
  };
  while (at + 2 < payload.length) {
    const read = READERS[nextNumber()];
    const length = nextNumber();
    const message = payload.subarray(at, (at += length));
    ignoringDamage(() => read?.(message, facts));
  }
};
