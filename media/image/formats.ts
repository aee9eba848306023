import {codeAt} from '../bytes/bytes';
import {cachedSource} from '../bytes/cachedSource';
import type {OpenFile} from '../core/Core';
import {Failure} from '../failure';
import {HEAD_BYTES} from '../inspect/KindReader';
import {stopIfCancelled, type JobOptions} from '../job';
import {damaged} from './failures';
import {readGif} from './gif/readGif';
import {isHeif, readHeif} from './heif/readHeif';
import {readJpeg} from './jpeg/readJpeg';
import {messages} from './messages';
import {readPng} from './png/readPng';
import {rawFormatOfHead} from './tiff/cameraRaw';
import {readTiff} from './tiff/readTiff';
import {isTiff} from './tiff/TiffFile';
import {readWebp} from './webp/readWebp';

const startsAs = (signature: RegExp) => (head: Uint8Array) =>
  signature.test(codeAt(head, 0, 12));

const CONTAINERS = [
  {name: 'jpeg', recognises: startsAs(/^\xff\xd8\xff/), read: readJpeg},
  {name: 'png', recognises: startsAs(/^\x89PNG\r\n/), read: readPng},
  {name: 'webp', recognises: startsAs(/^RIFF.{4}WEBP/s), read: readWebp},
  {name: 'gif', recognises: startsAs(/^GIF8[79]a/), read: readGif},
  {name: 'heif', recognises: isHeif, read: readHeif},
  {name: 'tiff', recognises: isTiff, read: readTiff},
] as const;

type ImageOptions = JobOptions & {head?: Uint8Array};

const containerOf = (head: Uint8Array) =>
  CONTAINERS.find(({recognises}) => recognises(head));

export const isImage = (head: Uint8Array) =>
  (containerOf(head) ?? rawFormatOfHead(head)) !== undefined;

/** The same file, reading ahead and stopping with the job. */
const forJob = (file: OpenFile, {signal, head}: ImageOptions): OpenFile => {
  const {read} = cachedSource(file, head);
  return {
    ...file,
    read: (offset, length) => {
      stopIfCancelled({signal});
      return read(offset, length);
    },
    run: (operation, params, options) =>
      file.run(operation, params, {signal, ...options}),
  };
};

export const readStructure = async (
  opened: OpenFile,
  options: ImageOptions,
) => {
  const head = options.head ?? (await opened.read(0, HEAD_BYTES));
  const file = forJob(opened, {...options, head});
  const rawFormat = rawFormatOfHead(head);
  if (rawFormat) {
    throw new Failure(messages.unreadRaw({format: rawFormat}));
  }
  const container = containerOf(head);
  if (!container) {
    throw new Failure(messages.notAnImage());
  }
  const structure = await container.read(file);
  const {format, width, height} = structure.traits;
  if (width === 0 || height === 0) {
    throw damaged(format);
  }
  return {...structure, container: container.name, file};
};
