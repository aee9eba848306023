import type {OpenFile} from '../core/Core';
import {Failure} from '../failure';
import {refuseEncrypted} from '../inspect/encryption';
import type {MediaInfo} from '../model/mediaInfo';
import type {AudioOverview, FrameProbe} from './FrameProbe';
import {messages} from './messages';

export const readAudioOverview = async (
  file: OpenFile,
  {itemId, streams}: MediaInfo,
  {
    streamIndex = streams.find(({type}) => type === 'audio')?.index,
    peakCount = 600,
    ...options
  }: Parameters<FrameProbe['audioOverview']>[1] = {},
): Promise<AudioOverview> => {
  if (streamIndex === undefined) {
    throw new Failure(messages.noAudio());
  }
  refuseEncrypted(streams.find(({index}) => index === streamIndex));
  const {result, buffers} = await file.run(
    'readPeaks',
    {stream: streamIndex, count: peakCount},
    options,
  );
  return {itemId, peaks: new Float32Array(buffers[0]), ...result};
};
