import {codeAt} from '../bytes/bytes';
import {ignoringDamage} from '../bytes/damage';
import type {StreamFacts} from '../core/probeOperations';
import {readAv1} from './av1';
import {
  type BitstreamFacts,
  type HeaderReader,
  type StreamStart,
} from './BitstreamFacts';
import {readAc3, readEac3, readTrueHd} from './dolbyAudio';
import {readH264} from './h264';
import {readHevc} from './hevc';

/** The frame header of SMPTE RDD 36. */
const readProRes: HeaderReader = ({packet}, facts) => {
  if (codeAt(packet, 4) === 'icpf' && packet.length > 24) {
    facts.fieldOrder = [1, 2, 3][(packet[20] >> 2) & 3];
    [facts.primaries, facts.transfer, facts.matrix] = packet.subarray(22, 25);
  }
};

const readDnx: HeaderReader = ({packet}, facts) => {
  if (packet.length > 5) {
    facts.scanType = packet[5] & 2 ? 'interlaced' : 'progressive';
  }
};

const readMpeg2: HeaderReader = ({packet}, facts) => {
  if (codeAt(packet, 0, 1024).includes('\x00\x00\x01\xb2GA94\x03')) {
    facts.hasClosedCaptions = true;
  }
};

const READERS: Record<string, HeaderReader | undefined> = {
  h264: readH264,
  hevc: readHevc,
  av1: readAv1,
  prores: readProRes,
  dnxhd: readDnx,
  mpeg2video: readMpeg2,
  ac3: readAc3,
  eac3: readEac3,
  truehd: readTrueHd,
};

/** Adds what FFmpeg would only find by decoding, or not at all. */
export const readBitstream = (
  {codec = '', bitstream}: Pick<StreamFacts, 'codec' | 'bitstream'>,
  start: StreamStart,
) => {
  const facts: BitstreamFacts = {...bitstream};
  ignoringDamage(() => READERS[codec]?.(start, facts));
  return facts;
};
