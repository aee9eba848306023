import {CoreFailure, type CoreFailureCode} from '../media/core/CoreFailure';
import {messages} from '../media/core/messages';

/** What a native module rejected with. Some leave the code out. */
export const nativeErrorOf = (error: unknown) => {
  const {code, message} = Object(error) as Record<string, unknown>;
  return {code: String(code ?? ''), message: String(message ?? error)};
};

/** Android names the errno; react-native-fs on iOS gives a domain and a number. */
const DISK_FULL = /ENOSPC|POSIXERRORDOMAIN28\b|COCOAERRORDOMAIN640\b/;

export const fileFailureOf = (error: unknown) => {
  const {code, message} = nativeErrorOf(error);
  const guess = DISK_FULL.test(`${code} ${message}`) ? 'diskFull' : 'io';
  return new CoreFailure(
    Object.hasOwn(messages, code) ? (code as CoreFailureCode) : guess,
    message.replace(/\.$/, ''),
  );
};

export const throwFileFailure = (error: unknown): never => {
  throw fileFailureOf(error);
};
