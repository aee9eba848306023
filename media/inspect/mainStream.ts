import type {MediaInfo, Stream} from '../model/mediaInfo';

export const streamsOf = (info: MediaInfo | undefined, type: Stream['type']) =>
  info?.streams.filter(stream => stream.type === type) ?? [];

/** The stream that a player would pick: the default one, or else the first. */
export const mainStream = (
  info: MediaInfo | undefined,
  type: Stream['type'],
): Stream | undefined => {
  const streams = streamsOf(info, type);
  return streams.find(stream => stream.isDefault) ?? streams[0];
};

/** The stored size, turned as the picture is shown. */
export const uprightSize = ({width, height, rotation = 0}: Stream) =>
  rotation % 180 === 90 ? {width: height, height: width} : {width, height};
