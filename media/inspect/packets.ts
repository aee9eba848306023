import type {OpenFile} from '../core/Core';
import type {ProbeOperations, TableFacts} from '../core/probeOperations';
import type {JobOptions} from '../job';
import type {Rational} from '../model/mediaInfo';

export const PACKET_FLAGS = {
  key: 1,
  /** Decoded but never shown: left out by an edit list, or only a reference. */
  hidden: 4,
} as const;

/** One stream's packets in decoding order: a column for each fact. */
export interface PacketTable {
  streamIndex: number;
  /** Seconds in a tick. Times are in ticks, and NaN where the file has none. */
  timeBase: Rational;
  pts: Float64Array;
  dts: Float64Array;
  /** 0 where it is unknown. */
  durations: Float64Array;
  /** Offsets in the file, or -1. */
  positions: Float64Array;
  sizes: Uint32Array;
  flags: Uint8Array;
}

export const packetTablesOf = (tables: TableFacts[], buffers: ArrayBuffer[]) =>
  tables.map(({streamIndex, timeBase, count, buffer}): PacketTable => {
    const bytes = buffers[buffer];
    return {
      streamIndex,
      timeBase,
      pts: new Float64Array(bytes, 0, count),
      dts: new Float64Array(bytes, 8 * count, count),
      durations: new Float64Array(bytes, 16 * count, count),
      positions: new Float64Array(bytes, 24 * count, count),
      sizes: new Uint32Array(bytes, 32 * count, count),
      flags: new Uint8Array(bytes, 36 * count, count),
    };
  });

export const msPerTick = ({timeBase}: PacketTable) =>
  (1000 * timeBase.num) / timeBase.den;

/**
 * Lists the packets of one stream or of all, to the end of the file or through
 * its first `maxBytes`. MP4 and MOV answer from their index; other containers
 * are read through. A stream with no packets gets no table.
 */
export const readPackets = async (
  file: OpenFile,
  which: ProbeOperations['packets']['params'] = {},
  options?: JobOptions,
) => {
  const {result, buffers} = await file.run('packets', which, options);
  return {
    tables: packetTablesOf(result.tables, buffers),
    reachedEnd: result.reachedEnd,
  };
};
