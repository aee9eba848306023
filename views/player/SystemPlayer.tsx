import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Video, {
  SelectedTrackType,
  type OnLoadData,
  type VideoRef,
} from 'react-native-video';
import {useLivePart} from '../../helpers/live';
import {useIsInFront} from '../../helpers/useIsInFront';
import {useServices} from '../../services/context';
import {leadClock} from './leadClock';
import {isRolling} from './transport';
import type {Playback} from './usePlayback';

/** Faster play, and play backwards, come from the core's frames. */
const MAX_SYSTEM_RATE = 2;

interface Props {
  uri: string;
  playback: Playback;
  isHidden: boolean;
  /** What to add to the transport's time for this file's own. */
  shiftMs?: number;
}

/** How the play that began at one epoch of the transport is going. */
interface Run {
  epoch: number;
  state: 'rolling' | 'stalled' | 'ended';
}

const OpenPlayer = ({uri, playback, isHidden, shiftMs = 0}: Props) => {
  const {transport, setSystem, audioTrack} = playback;
  const {device, files} = useServices();
  const source = useMemo(() => ({uri: files.playbackUri(uri)}), [files, uri]);
  const player = useRef<VideoRef>(null);
  const [loaded, setLoaded] = useState<OnLoadData>();
  const [isReady, setReady] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [lacksSound, setLacksSound] = useState(false);
  const [run, setRun] = useState<Run>();

  const epoch = useLivePart(transport, state => state.epoch);
  const {rate} = transport.get();
  const state = run?.epoch === epoch ? run.state : undefined;
  const isRefused = hasFailed || state === 'stalled';
  // Asked to play from past its end, a player would start over.
  const endMs = (loaded?.duration || Infinity) * 1000 - shiftMs;
  const isWithin = useLivePart(
    transport,
    ({timeMs}) => timeMs >= -shiftMs && timeMs < endMs,
  );
  const leads =
    loaded !== undefined &&
    !isRefused &&
    isWithin &&
    state !== 'ended' &&
    isRolling(transport.get()) &&
    rate > 0 &&
    rate <= MAX_SYSTEM_RATE;
  // A player that lacks only the video codec plays the sound without a word.
  const hasPicture = isReady && Boolean(loaded?.naturalSize.width);
  const showsPicture = leads && state === 'rolling' && hasPicture;
  const audioTracks = loaded?.audioTracks;
  const isSilent = isRefused || lacksSound;

  useEffect(
    () =>
      leads && player.current
        ? leadClock(player.current, transport, shiftMs, next =>
            setRun({epoch, state: next}),
          )
        : undefined,
    [leads, epoch, transport, shiftMs],
  );
  useEffect(() => {
    if (isReady && loaded && player.current) {
      setLacksSound(device.playsNoSound?.(player.current, loaded) ?? false);
    }
  }, [device, isReady, loaded]);
  useEffect(() => {
    setSystem({showsPicture, isSilent, audioTracks});
    return () => setSystem({});
  }, [setSystem, showsPicture, isSilent, audioTracks]);

  return (
    <View aria-hidden style={[look.fill, isHidden && look.hidden]}>
      {!hasFailed && (
        <Video
          ref={player}
          source={source}
          paused={!leads}
          rate={leads ? rate : 1}
          muted={playback.isMuted}
          selectedAudioTrack={
            audioTrack === undefined
              ? undefined
              : {type: SelectedTrackType.INDEX, value: audioTrack}
          }
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          onLoad={setLoaded}
          onReadyForDisplay={() => setReady(true)}
          onError={() => setFailed(true)}
          onEnd={() => setRun({epoch, state: 'ended'})}
          onAudioBecomingNoisy={transport.pause}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

/**
 * The platform's player, following the transport and filling its parent. A
 * covered screen gives it up, since a device has few hardware decoders.
 */
export const SystemPlayer = (props: Props) =>
  useIsInFront() ? <OpenPlayer key={props.uri} {...props} /> : null;

const look = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  hidden: {opacity: 0},
});
