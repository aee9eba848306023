import type {ByteSource} from '../bytes/ByteSource';
import {cachedSource} from '../bytes/cachedSource';
import {rethrowUnlessDamage} from '../bytes/damage';
import {readAsf} from './asf';
import type {ContainerFacts, ContainerReader} from './ContainerFacts';
import {readIso} from './iso';
import {readMatroska} from './matroska';
import {readMusepack} from './musepack';
import {readMxf} from './mxf';
import {readOgg} from './ogg';
import {readAvi, readWave} from './riff';
import {readAiff, readCaf, readDv, readWave64} from './sized';
import {
  readFlash,
  readMpegAudio,
  readProgramStream,
  readTransportStream,
} from './streamed';

const READ_AHEAD_BYTES = 4096;

const READERS: Record<string, ContainerReader | undefined> = {
  mov: readIso,
  matroska: readMatroska,
  mxf: readMxf,
  wav: readWave,
  avi: readAvi,
  mpegts: readTransportStream,
  ogg: readOgg,
  flv: readFlash,
  mpeg: readProgramStream,
  mp3: readMpegAudio,
  aiff: readAiff,
  w64: readWave64,
  asf: readAsf,
  caf: readCaf,
  dv: readDv,
  mpc8: readMusepack,
};

/** `demuxer` is FFmpeg's first name for the format. */
export const readContainer = async (
  demuxer: string,
  file: ByteSource,
  head: Uint8Array,
): Promise<ContainerFacts> => {
  try {
    const source = cachedSource(file, head, READ_AHEAD_BYTES);
    return (await READERS[demuxer]?.(source, head)) ?? {};
  } catch (error) {
    rethrowUnlessDamage(error);
    return {};
  }
};
