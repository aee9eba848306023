import {lengthOf} from '../bytes/bytes';
import type {Core} from '../core/Core';
import {Failure} from '../failure';
import {safeFileName, splitExtension} from '../fileName';
import type {JobOptions} from '../job';
import type {CapturedStill} from '../picture/FrameProbe';
import {messages} from '../picture/messages';
import type {VideoFrame} from '../picture/openVideo';

/** "Clip 01-00-10-05.png", since a name can't hold a colon. */
export const stillName = (clipName: string, timecode: string) =>
  `${splitExtension(safeFileName(clipName)).stem} ${timecode.replace(/\D/g, '-')}.png`;

export const writeStill = async (
  core: Core,
  {stamp, reader, isMissing}: VideoFrame,
  uri: string,
  options?: JobOptions,
): Promise<CapturedStill> => {
  if (isMissing) {
    throw new Failure(messages.undecodable({index: stamp.index}));
  }
  const {parts, width, height, bitDepth} = await reader.png(options);
  await core.write(uri, parts, options);
  const sizeBytes = lengthOf(parts);
  return {...stamp, uri, width, height, bitDepth, sizeBytes};
};
