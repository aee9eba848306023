import type {HeaderFacts, StreamFacts, TagFacts} from '../core/probeOperations';
import type {Attachment, Chapter} from '../model/mediaInfo';
import {known, rounded} from './known';
import {tagOf, type Tags} from './tags';

type ReadTags = (facts: TagFacts) => Tags;

export const isAttachment = ({type, dispositions}: StreamFacts) =>
  type === 'attachment' || dispositions.includes('attached_pic');

export const attachmentsOf = ({streams}: HeaderFacts, readTags: ReadTags) =>
  streams.filter(isAttachment).map((stream, i): Attachment => {
    const tags = readTags(stream.tags);
    const isPicture = stream.type !== 'attachment';
    const isJpeg = stream.codec === 'mjpeg';
    const number = i > 0 ? `-${i + 1}` : '';
    const name = tagOf(tags, 'filename');
    return known({
      name:
        name ??
        (isPicture
          ? `cover${number}.${isJpeg ? 'jpg' : stream.codec}`
          : `attachment${number}`),
      mimeType:
        tagOf(tags, 'mimetype') ??
        (isPicture
          ? `image/${isJpeg ? 'jpeg' : stream.codec}`
          : 'application/octet-stream'),
      sizeBytes: stream.attachedBytes,
      streamIndex: stream.index,
      isCover: isPicture || undefined,
    });
  });

/** A chapter with no end of its own lasts until the next, or the file's end. */
export const chaptersOf = (
  {chapters}: HeaderFacts,
  readTags: ReadTags,
  fileEndMs: number,
) =>
  chapters
    .map(({startMs = 0, ...rest}) => ({startMs, ...rest}))
    .sort((a, b) => a.startMs - b.startMs)
    .map(({startMs, endMs = 0, tags}, index, all): Chapter => {
      const nextMs = Math.max(startMs, all[index + 1]?.startMs ?? fileEndMs);
      return {
        index,
        startMs: rounded(startMs, 3) ?? 0,
        endMs: rounded(endMs > startMs ? endMs : nextMs, 3) ?? 0,
        title: tagOf(readTags(tags), 'title') ?? '',
      };
    });
