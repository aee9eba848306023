import type {ByteSource} from '../bytes/ByteSource';
import {Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {amountText} from '../fields/units';
import {stopIfCancelled, type JobOptions} from '../job';
import {messages} from './messages';

/** For formats that can't be read by range. Past the limit nothing is read. */
export const readWhole = async (
  source: ByteSource,
  limitBytes: number,
  options?: JobOptions,
) => {
  if (source.sizeBytes > limitBytes) {
    const limit = amountText(limitBytes, 'bytes', PLAIN);
    throw new Failure(messages.tooLarge({limit}));
  }
  const bytes = await source.read(0, source.sizeBytes);
  stopIfCancelled(options);
  return bytes;
};
