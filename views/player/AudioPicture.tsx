import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {AudioWaveform} from './AudioWaveform';
import {CoverArt, useCover} from './CoverArt';
import type {Clip} from './useClip';

const WAVEFORM_HEIGHT = 140;
const MAX_COVER_SIZE = 400;

/** An audio file's cover art, above its waveform or, when low, beside it. */
export const AudioPicture = ({clip}: {clip: Clip}) => {
  const [{width, height} = {width: 0, height: 0}, onLayout] = useLayoutSize();
  const cover = useCover(clip.uri, clip.info.attachments);
  const isTall = height > 2.5 * WAVEFORM_HEIGHT;
  const coverSize = isTall
    ? Math.min(width, height - WAVEFORM_HEIGHT - GUTTER, MAX_COVER_SIZE)
    : Math.min(width / 2.5, height);
  return (
    <View onLayout={onLayout} style={[look.area, !isTall && look.low]}>
      {cover && coverSize > 0 && (
        <CoverArt cover={cover} side={Math.floor(coverSize)} />
      )}
      <View
        style={[
          isTall ? look.below : look.beside,
          {height: Math.min(height, WAVEFORM_HEIGHT)},
        ]}>
        <AudioWaveform clip={clip} />
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GUTTER,
    margin: GUTTER,
    marginBottom: 0,
  },
  low: {flexDirection: 'row'},
  below: {alignSelf: 'stretch'},
  beside: {flex: 1},
});
