import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../helpers/theme';
import {useRoom} from '../../helpers/useRoom';
import {clockShiftMs} from '../../media/compare/matchTimes';
import {SoundControls} from '../player/SoundControls';
import {SystemPlayer} from '../player/SystemPlayer';
import {TransportBar} from '../player/TransportBar';
import {ComparePanel} from './panel/ComparePanel';
import {PairPicture} from './PairPicture';
import {useSession, type SessionProps} from './useSession';

/** Above and below the picture on a phone, so that the labels hide none of it. */
const LABELS_HEIGHT = 80;

export const Comparing = (props: SessionProps) => {
  const session = useSession(props);
  const {facts, files, view, playback, feed, heard, offsetFrames} = session;
  const {a, b} = facts;
  const room = useRoom();
  const shown = useMemo(
    () => ({...feed.pair, get: () => feed.pair.get()?.stamps.a}),
    [feed.pair],
  );
  const heardInfo = heard && files[heard].report.info;
  const fills = room.isLandscape || view.isPictureOnly;
  const height = Math.min(
    room.width / a.displayAspect + LABELS_HEIGHT,
    room.height * 0.46,
  );

  return (
    <View style={[look.fill, room.isLandscape && look.beside]}>
      <View style={fills && look.fill}>
        {heard && a.timeline && b.timeline && (
          <View style={look.unseen}>
            <SystemPlayer
              isHidden
              uri={files[heard].uri}
              playback={playback}
              shiftMs={
                heard === 'b'
                  ? clockShiftMs(a.timeline, b.timeline, offsetFrames)
                  : 0
              }
            />
          </View>
        )}
        <View style={fills ? look.fill : {height}}>
          <PairPicture facts={a} files={files} feed={feed} view={view} />
        </View>
        {a.timeline && (
          <TransportBar
            playback={playback}
            chapters={files.a.report.info?.chapters ?? []}
            timeline={a.timeline}
            shown={shown}>
            {heardInfo && (
              <SoundControls info={heardInfo} playback={playback} />
            )}
          </TransportBar>
        )}
      </View>
      {!view.isPictureOnly && (
        <View style={[look.panel, room.isLandscape ? look.side : look.fill]}>
          <ComparePanel session={session} />
        </View>
      )}
    </View>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  beside: {flexDirection: 'row'},
  unseen: {position: 'absolute', width: 1, height: 1},
  panel: {backgroundColor: COLORS.dark.ground},
  side: {width: '48%', maxWidth: 420},
});
