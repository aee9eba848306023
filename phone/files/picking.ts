import {nativeErrorOf, throwFileFailure} from '../nativeError';

/** The document picker rejects when the person backs out of it. */
export const unlessCancelled = <Result>(
  picking: Promise<Result>,
  ifCancelled: Result,
) =>
  picking.catch(error =>
    nativeErrorOf(error).code === 'OPERATION_CANCELED'
      ? ifCancelled
      : throwFileFailure(error),
  );

export const nameOfUri = (uri: string) =>
  decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
