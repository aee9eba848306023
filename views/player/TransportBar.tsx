import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {rangeKeys} from '../../components/forms/useRangeControl';
import {useLivePart} from '../../helpers/live';
import {useKeys} from '../../helpers/useKeys';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';
import {AUDIO_STEP_SECONDS} from './ruler';
import {ScrubBar} from './ScrubBar';
import {TimeReadout, type TimeReadoutProps} from './TimeReadout';
import {TransportButton} from './TransportButton';

const CENTERED_FROM = 700;

/** The scrub bar, time, buttons and keys. Its children stand at its end. */
export const TransportBar = ({
  children,
  ...readout
}: PropsWithChildren<TimeReadoutProps>) => {
  const t = useTranslate();
  const {transport, ruler, step} = readout.playback;
  const isPlaying = useLivePart(transport, ({rate}) => rate !== 0);
  const [size, onLayout] = useLayoutSize();
  const side = [look.side, size && size.width >= CENTERED_FROM && look.equal];
  const steps = {unit: ruler.unit, seconds: AUDIO_STEP_SECONDS};
  useKeys({
    ' ': transport.toggle,
    j: () => transport.shuttle(-1),
    k: transport.pause,
    l: () => transport.shuttle(1),
    ...rangeKeys({
      min: ruler.startMs,
      max: ruler.endMs,
      onChange: transport.stopAt,
      onStep: step,
    }),
  });

  return (
    <View onLayout={onLayout}>
      <ScrubBar playback={readout.playback} chapters={readout.chapters} />
      <View style={look.row}>
        <View style={side}>
          <TimeReadout {...readout} />
        </View>
        <View style={look.buttons}>
          <TransportButton
            glyph="back"
            label={t(messages.back(steps))}
            onPress={() => step(-1)}
          />
          <TransportButton
            glyph={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? messages.pause() : messages.play())}
            onPress={transport.toggle}
          />
          <TransportButton
            glyph="forward"
            label={t(messages.forward(steps))}
            onPress={() => step(1)}
          />
        </View>
        <View style={[side, look.end]}>{children}</View>
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
  },
  equal: {flexBasis: 0},
  buttons: {flexDirection: 'row'},
  end: {flexWrap: 'wrap', justifyContent: 'flex-end'},
});
