import {failureOfSystemError} from '../../desktop/openDescriptor';
import {CoreFailure} from '../../media/core/CoreFailure';
import {TransferError} from '../../services/Transport';
import type {WireError} from '../protocol';

export const wireErrorOf = (error: NodeJS.ErrnoException): WireError => {
  if (error instanceof TransferError) {
    return {problem: error.problem};
  }
  if (error instanceof CoreFailure) {
    return {code: error.code, detail: error.detail};
  }
  return error.syscall
    ? wireErrorOf(failureOfSystemError(error))
    : {code: 'internal', detail: error.message};
};
