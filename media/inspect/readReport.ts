import {withOpenFile, type Core, type OpenFile} from '../core/Core';
import {documentReaders} from '../documents/documentReaders';
import {Cancelled, reasonOf} from '../failure';
import {imageReaders} from '../image/imageReaders';
import type {JobOptions} from '../job';
import type {MediaItem} from '../model/item';
import type {MediaInfo} from '../model/mediaInfo';
import type {Report} from '../model/report';
import {HEAD_BYTES} from './KindReader';
import {messages} from './messages';
import {readMediaInfo} from './readMediaInfo';

const KIND_READERS = [...imageReaders, ...documentReaders];

type Named = Pick<MediaItem, 'id' | 'displayName'>;

/** A file's start, and its reader. With none, it is video, audio or unknown. */
export const recognise = async (file: OpenFile) => {
  const head = await file.read(0, HEAD_BYTES);
  return {head, reader: KIND_READERS.find(each => each.recognises(head))};
};

export const reportOfInfo = (item: Report['item'], info: MediaInfo): Report => {
  const has = (wanted: string) =>
    info.streams.some(({type}) => type === wanted);
  const kind = (['video', 'audio', 'subtitle'] as const).find(has) ?? 'video';
  return {item: {...item, kind}, info};
};

/** Reads a file of any kind. Rejects with a `Failure` that names the cause. */
export const readReport = async (
  file: OpenFile,
  {id: itemId, displayName}: Named,
  options?: JobOptions,
): Promise<Report> => {
  const item = {displayName, sizeBytes: file.sizeBytes};
  const {head, reader} = await recognise(file);
  const context = {...options, itemId, head};
  if (!reader) {
    return reportOfInfo(item, await readMediaInfo(file, context));
  }
  const {kind, ...parts} = await reader.read(file, context);
  return {item: {...item, kind}, ...parts};
};

export interface InspectOptions extends JobOptions {
  /** More work on the file while it is open, such as measuring. */
  extend?(file: OpenFile, report: Report): Promise<Report>;
}

/**
 * For batches, in which one bad file must not stop the rest: a failure becomes
 * the report's `error` and `cause`. It rejects only when it is cancelled.
 */
export const inspectFile = async (
  opening: ReturnType<Core['open']>,
  named: Named,
  {extend, ...options}: InspectOptions = {},
): Promise<Report> => {
  const item: Report['item'] = {displayName: named.displayName};
  try {
    return await withOpenFile(opening, async file => {
      item.sizeBytes = file.sizeBytes;
      const report = await readReport(file, named, options);
      return extend ? extend(file, report) : report;
    });
  } catch (error) {
    if (error instanceof Cancelled) {
      throw error;
    }
    return {item, error: messages.unreadable(), cause: reasonOf(error)};
  }
};
