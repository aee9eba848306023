import {viewOf} from '../bytes/bytes';
import type {ByteSource} from '../bytes/ByteSource';
import {Failure} from '../failure';
import {messages} from './messages';
import {
  END,
  isRecordAt,
  uint64At,
  ZIP64_END,
  ZIP64_LOCATOR,
} from './zipRecords';

const MAX_COMMENT_BYTES = 0xffff;
const TAIL_BYTES = ZIP64_LOCATOR.length + END.length + MAX_COMMENT_BYTES;

const readZip64End = async (source: ByteSource, endsAt: number) => {
  const view = viewOf(
    await source.read(Math.min(endsAt, source.sizeBytes), ZIP64_END.length),
  );
  return isRecordAt(view, 0, ZIP64_END)
    ? {
        disk: view.getUint32(16, true),
        count: uint64At(view, 32),
        length: uint64At(view, 40),
        offset: uint64At(view, 48),
        endsAt,
      }
    : undefined;
};

/** Where the central directory is, by the record at the archive's end. */
export const locateDirectory = async (source: ByteSource) => {
  const tailOffset = Math.max(0, source.sizeBytes - TAIL_BYTES);
  const tail = await source.read(tailOffset, TAIL_BYTES);
  const view = viewOf(tail);
  let problem = messages.cutOff;
  for (let at = tail.length - END.length; at >= 0; at--) {
    if (!isRecordAt(view, at, END)) {
      continue;
    }
    const locatorAt = at - ZIP64_LOCATOR.length;
    const end = isRecordAt(view, locatorAt, ZIP64_LOCATOR)
      ? await readZip64End(source, uint64At(view, locatorAt + 8))
      : {
          disk: view.getUint16(at + 4, true),
          count: view.getUint16(at + 10, true),
          length: view.getUint32(at + 12, true),
          offset: view.getUint32(at + 16, true),
          endsAt: tailOffset + at,
        };
    const commentEnd = at + END.length + view.getUint16(at + 20, true);
    // A comment, or an archive stored in a cut-off one, holds such records too.
    if (end && end.offset + end.length === end.endsAt) {
      if (end.disk !== 0) {
        throw new Failure(messages.split());
      }
      return {...end, comment: tail.subarray(at + END.length, commentEnd)};
    }
    problem = commentEnd === tail.length ? messages.damaged : problem;
  }
  throw new Failure(problem());
};
