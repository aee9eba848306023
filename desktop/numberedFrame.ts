import type {Core} from '../media/core/Core';
import {Failure} from '../media/failure';
import {uriOfPath} from '../media/fileUri';
import type {Report} from '../media/model/report';
import {messages} from '../media/picture/messages';
import {openVideo, type VideoFrame} from '../media/picture/openVideo';
import {UsageError} from './Command';

export const wholeNumberOf = (option: string, text: string) => {
  if (!/^[+-]?\d{1,15}$/.test(text)) {
    throw new UsageError(`${option} takes a whole number.`);
  }
  return Number(text);
};

/** Decodes the frame with this index, counted from 0 in display order. */
export const withNumberedFrame = async <Result>(
  core: Core,
  path: string,
  {info}: Report,
  index: number,
  work: (frame: VideoFrame) => Promise<Result>,
) => {
  if (!info) {
    throw new Failure(messages.noVideo());
  }
  const video = openVideo(core, uriOfPath(path), info);
  try {
    const {frameCount, timeOf} = (await video.exactIndex()).timeline;
    if (index < 0 || index >= frameCount) {
      throw new Failure(messages.noSuchFrame({index, last: frameCount - 1}));
    }
    return await video.withFrame(timeOf(index), frame => {
      if (frame.isMissing) {
        throw new Failure(messages.undecodable({index}));
      }
      return work(frame);
    });
  } finally {
    await video.close();
  }
};
