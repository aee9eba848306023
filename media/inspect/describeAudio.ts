import type {Stream} from '../model/mediaInfo';
import {RATE_IN_EACH_FRAME} from './bitrates';
import {known} from './known';
import {fixedBitrateOf, type Track} from './Scan';
import type {Tally} from './tally';

const USUAL_LAYOUTS = [undefined, 'mono', 'stereo'];

const compressionOf = (
  {codec = '', canBeLossy, canBeLossless}: Track,
  profile = '',
): Stream['compression'] => {
  if (codec === 'truehd' || (codec === 'dts' && profile)) {
    return codec === 'truehd' || profile.includes('MA') ? 'lossless' : 'lossy';
  }
  if (codec.startsWith('dsd_') || (codec.startsWith('pcm') && !canBeLossy)) {
    return 'none';
  }
  if (canBeLossy === canBeLossless) {
    return undefined;
  }
  return canBeLossy ? 'lossy' : 'lossless';
};

/** The packets of AAC and its like vary at a constant rate too, so they tell nothing. */
const bitrateModeOf = (track: Track, tally: Tally | undefined) => {
  if (fixedBitrateOf(track) || compressionOf(track) === 'none') {
    return 'constant';
  }
  if (tally && RATE_IN_EACH_FRAME.includes(track.codec ?? '')) {
    return tally.isEven ? 'constant' : 'variable';
  }
  return track.canBeLossless && !track.canBeLossy ? 'variable' : undefined;
};

export const describeAudio = (
  track: Track,
  tally: Tally | undefined,
): Partial<Stream> => {
  const {container, bitstream, codec = ''} = track;
  const coding = {...container, ...known(bitstream)};
  const {channels = 0, sampleRate} = coding;
  const {layout, positions} =
    [bitstream, container].find(
      side => side.layout && side.channels === channels,
    ) ?? {};
  // Newer FFmpeg names object audio in the profile.
  const [profile, extension = ''] = coding.profile?.split(' + ') ?? [];
  const isAtmos = extension.includes('Atmos');
  const compression = compressionOf(track, profile);
  // FFmpeg counts DSD in bytes of eight one-bit samples.
  const isDsd = codec.startsWith('dsd_');
  const bitDepth = isDsd ? 1 : (coding.rawBits ?? coding.storedBits);
  return {
    profile: isAtmos ? undefined : profile,
    channels: coding.channels,
    channelLayout: layout ?? USUAL_LAYOUTS[channels],
    channelPositions: positions?.join(' '),
    sampleRate: sampleRate && sampleRate * (isDsd ? 8 : 1),
    bitDepth: compression === 'lossy' ? coding.storedBits : bitDepth,
    compression,
    bitrateMode: bitrateModeOf(track, tally),
    objectAudio: isAtmos
      ? 'Dolby Atmos'
      : extension.includes('DTS:X')
        ? 'DTS:X'
        : bitstream.objectAudio,
    dialnorm: bitstream.dialnorm,
  };
};
