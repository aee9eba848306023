import {Platform} from 'react-native';
import type * as FileSystem from 'react-native-fs';
import {LIMITS} from '../helpers/download/limits';
import {pathOfUri} from '../media/fileUri';
import type {Spec as System} from '../modules/system/spec/NativeNitpickSystem';
import {
  TransferError,
  type TransferProblem,
  type Transport,
} from '../services/Transport';
import {fileFailureOf, nativeErrorOf, throwFileFailure} from './nativeError';

/** Long enough that the rules' own stall timer always comes first. */
const SILENCE_MS = 2 * LIMITS.stallMs;
const WEEK_MS = 7 * 24 * 3600 * 1000;

/** iOS gives an NSURLError's number; Android only an exception's message. */
const SIGNS: [TransferProblem, RegExp][] = [
  ['offline', /URLERRORDOMAIN-(1009|1018|1020)\b/],
  ['unknownHost', /URLERRORDOMAIN-(1003|1006)\b|Unable to resolve host/],
  ['redirectLoop', /URLERRORDOMAIN-1007\b|Too many (follow-up|redirects)/],
  [
    'untrusted',
    /URLERRORDOMAIN-120[0-6]\b|CertPath|Unacceptable certificate|not verified|Chain validation/,
  ],
  ['diskFull', /URLERRORDOMAIN-300[03]\b/],
];

const problemOf = async (error: unknown, system: System) => {
  if (fileFailureOf(error).code === 'diskFull') {
    return 'diskFull';
  }
  const {code, message} = nativeErrorOf(error);
  const [problem] = SIGNS.find(([, sign]) =>
    sign.test(`${code} ${message}`),
  ) ?? ['network' as const];
  const isVague = problem === 'network' || problem === 'unknownHost';
  return isVague && Platform.OS === 'android' && (await system.isOffline!())
    ? 'offline'
    : problem;
};

export const createTransport = (
  fs: typeof FileSystem,
  system: System,
): Transport => ({
  start: ({url, headers, toUri}, listener) => {
    const toFile = pathOfUri(toUri);
    let breakOff: (error: Error) => void;
    const broken = new Promise<never>((_, reject) => (breakOff = reject));
    const {jobId, promise} = fs.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      progressInterval: 100,
      connectionTimeout: SILENCE_MS,
      readTimeout: SILENCE_MS,
      // Despite its name, iOS holds every download to this in all.
      backgroundTimeout: WEEK_MS,
      begin: response =>
        listener.onResponse(response.statusCode, response.headers ?? {}),
      progress: ({bytesWritten}) => listener.onProgress(bytesWritten),
      // When a broken download could be resumed, iOS never settles the promise.
      resumable: () => breakOff(new Error('The connection was lost')),
    });

    const finish = async () => {
      try {
        const {statusCode, bytesWritten} = await Promise.race([
          promise,
          broken,
        ]);
        // iOS reports success even if it could not put the file in place.
        if (statusCode !== 200 || (await fs.exists(toFile))) {
          return {status: statusCode, writtenBytes: bytesWritten};
        }
      } catch (error) {
        throw new TransferError(await problemOf(error, system));
      }
      throw new TransferError('diskFull');
    };
    return {finished: finish(), stop: () => fs.stopDownload(jobId)};
  },
  move: (fromUri, toUri) =>
    fs.moveFile(pathOfUri(fromUri), pathOfUri(toUri)).catch(throwFileFailure),
});
