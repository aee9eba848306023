import {constants, openSync} from 'node:fs';
import {CoreFailure, type CoreFailureCode} from '../media/core/CoreFailure';
import {pathOfUri} from '../media/fileUri';
import type {OpenDescriptor} from '../modules/media-probe/CoreBinding';

const FAILURE_CODES: Record<string, CoreFailureCode | undefined> = {
  ENOENT: 'missing',
  ENOTDIR: 'missing',
  EACCES: 'denied',
  EPERM: 'denied',
  EEXIST: 'exists',
  ENOSPC: 'diskFull',
  EDQUOT: 'diskFull',
};

export const failureOfSystemError = (error: unknown) => {
  const {code = 'unknown'} = error as NodeJS.ErrnoException;
  return new CoreFailure(FAILURE_CODES[code] ?? 'io', code);
};

export const openDescriptor: OpenDescriptor = async uri => {
  try {
    // Without O_NONBLOCK, opening a named pipe would wait for a writer.
    return openSync(pathOfUri(uri), constants.O_RDONLY | constants.O_NONBLOCK);
  } catch (error) {
    throw failureOfSystemError(error);
  }
};
