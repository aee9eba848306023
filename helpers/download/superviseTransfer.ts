import {Cancelled, Failure} from '../../media/failure';
import type {DownloadOptions} from '../../services/Downloader';
import {
  TransferError,
  type TransferRequest,
  type Transport,
} from '../../services/Transport';
import {stalled, type Limits} from './limits';
import {messages} from './messages';

type Headers = Record<string, string | undefined>;

/** Other successes, such as 204 and 206, do not carry the whole file. */
const carriesFile = (status: number) => status === 200 || status === 203;

const failureOfStatus = (status: number) => {
  if (status === 404 || status === 410) {
    return new Failure(messages.notFound({status}));
  }
  return status === 401 || status === 403
    ? new Failure(messages.forbidden({status}))
    : new Failure(messages.otherStatus({status}));
};

const inLowerCase = (headers: Headers): Headers =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );

/** The length of a compressed body says nothing of the file's. */
const declaredBytesOf = (headers: Headers = {}) =>
  /^\d+$/.test(headers['content-length'] ?? '') &&
  (headers['content-encoding'] ?? 'identity') === 'identity'
    ? Number(headers['content-length'])
    : undefined;

/**
 * Holds one transfer to the limits, and gives its response's headers once the
 * whole file is there. It settles without waiting for a stopped transport.
 */
export const superviseTransfer = async (
  transport: Transport,
  request: TransferRequest,
  limits: Limits,
  {signal, onProgress}: DownloadOptions,
) => {
  let headers: Headers | undefined;
  let receivedBytes = 0;
  let isOver = false;
  let interrupt: (error: Error) => void;
  const interruption = new Promise<never>((_, reject) => (interrupt = reject));
  const cancel = () => interrupt(new Cancelled());
  const startStallTimer = () =>
    setTimeout(() => interrupt(stalled(limits)), limits.stallMs);
  let stallTimer = startStallTimer();

  const advance = () => {
    const totalBytes = declaredBytesOf(headers);
    if (Math.max(receivedBytes, totalBytes ?? 0) > limits.maxBytes) {
      interrupt(new Failure(messages.tooLarge()));
    } else if (!isOver) {
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
      onProgress(receivedBytes, totalBytes);
    }
  };

  signal.addEventListener('abort', cancel);
  const transfer = transport.start(request, {
    onResponse: (status, given) => {
      headers = inLowerCase(given);
      return carriesFile(status)
        ? advance()
        : interrupt(failureOfStatus(status));
    },
    onProgress: bytes => {
      if (bytes > receivedBytes) {
        receivedBytes = bytes;
        advance();
      }
    },
  });

  try {
    const {status, writtenBytes} = await Promise.race([
      interruption,
      transfer.finished,
    ]);
    if (!carriesFile(status)) {
      throw failureOfStatus(status);
    }
    if (writtenBytes > limits.maxBytes) {
      throw new Failure(messages.tooLarge());
    }
    if (writtenBytes < (declaredBytesOf(headers) ?? 0)) {
      throw new Failure(messages.cutShort());
    }
    return headers ?? {};
  } catch (error) {
    transfer.stop();
    if (!(error instanceof TransferError)) {
      throw error;
    }
    const brokeMidway = error.problem === 'network' && headers !== undefined;
    throw new Failure(messages[brokeMidway ? 'cutShort' : error.problem]());
  } finally {
    isOver = true;
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', cancel);
  }
};
