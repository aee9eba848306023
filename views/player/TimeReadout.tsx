import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createLive, useLive, useLivePart, type Live} from '../../helpers/live';
import {RADIUS} from '../../helpers/theme';
import {useGate} from '../../helpers/useGate';
import {useTranslate} from '../../helpers/useTranslate';
import type {Chapter} from '../../media/model/mediaInfo';
import type {FrameStamp} from '../../media/picture/FrameProbe';
import type {Timeline} from '../../media/picture/timeline';
import {GoToDialog} from './GoToDialog';
import {messages} from './messages';
import {isRolling} from './transport';
import type {Playback} from './usePlayback';

const SOUND_TICK_MS = 100;
const NO_FRAME = createLive(undefined);

export interface TimeReadoutProps {
  playback: Playback;
  chapters: Chapter[];
  timeline?: Timeline;
  /** The frame on screen, which is named in place of the clock's. */
  shown?: Live<FrameStamp | undefined>;
}

/** The timecode and the frame's number. A tap asks where to go. */
export const TimeReadout = ({
  playback,
  chapters,
  timeline,
  shown = NO_FRAME,
}: TimeReadoutProps) => {
  const t = useTranslate();
  const {transport, ruler} = playback;
  const [isAsking, setAsking] = useState(false);
  const {isLocked} = useGate('advancedFields');
  const stamp = useLive(shown);
  const rate = useLivePart(transport, state => state.rate);
  const timeMs = useLivePart(
    transport,
    state =>
      stamp?.timeMs ??
      timeline?.timeOf(timeline.indexAt(state.timeMs)) ??
      (isRolling(state)
        ? state.timeMs - (state.timeMs % SOUND_TICK_MS)
        : state.timeMs),
  );
  const time = ruler.textAt(timeMs);
  const place = timeline
    ? (isLocked ? messages.frame : messages.frameOf)({
        index: `${timeline.isExact ? '' : '≈'}${timeline.indexAt(timeMs)}`,
        last: String(timeline.frameCount - 1),
      })
    : messages.timeOf({duration: ruler.textAt(ruler.endMs)});
  const detail = t(rate === 0 || rate === 1 ? place : messages.rate({rate}));
  return (
    <>
      <Touchable
        aria-label={t(messages.goToLabel({time, detail}))}
        onPress={() => {
          transport.pause();
          setAsking(true);
        }}
        style={look.readout}>
        <Text variant="readout" testID="timecode">
          {time}
        </Text>
        <Text variant="caption" color="muted" style={look.detail}>
          {detail}
        </Text>
      </Touchable>
      {isAsking && (
        <GoToDialog
          playback={playback}
          chapters={chapters}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

const look = StyleSheet.create({
  readout: {
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: RADIUS,
  },
  detail: {fontVariant: ['tabular-nums']},
});
