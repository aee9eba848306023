import {Failure} from '../../media/failure';
import {messages} from './messages';

/** 2 GB in the decimal units in which the app shows every size. */
export const LIMITS = {maxBytes: 2e9, stallMs: 60_000};

export type Limits = typeof LIMITS;

export const stalled = ({stallMs} = LIMITS) =>
  new Failure(messages.stalled({seconds: stallMs / 1000}));
