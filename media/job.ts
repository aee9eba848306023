import {Cancelled} from './failure';

/** The last argument of everything that can take long. */
export interface JobOptions {
  signal?: AbortSignal;
  /** Called with a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export const stopIfCancelled = ({signal}: JobOptions = {}) => {
  if (signal?.aborted) {
    throw new Cancelled();
  }
};
