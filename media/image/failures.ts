import {Failure} from '../failure';
import {messages} from './messages';

/** Segments, chunks, blocks or pages. */
const MAX_PARTS = 100_000;

export const damaged = (format: string) =>
  new Failure(messages.damaged({format}));

export const refuseTooManyParts = (format: string, count: number) => {
  if (count > MAX_PARTS) {
    throw new Failure(messages.tooManyParts({format, limit: MAX_PARTS}));
  }
};
