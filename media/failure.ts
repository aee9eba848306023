import type {Words} from './phrase';

/** An error whose reason is fit to show to the person. */
export class Failure extends Error {
  constructor(readonly reason: Words) {
    super(String(reason));
  }
}

/** The caller stopped the job, so there is nothing to report. */
export class Cancelled extends Error {
  constructor() {
    super('Cancelled');
  }
}

export const reasonOf = (error: unknown): Words =>
  error instanceof Failure
    ? error.reason
    : String((error as Partial<Error> | undefined)?.message ?? error);
