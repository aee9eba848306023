import {useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {PictureLabel, PictureLabels} from '../../components/PictureLabel';
import {LoadingView} from '../../components/StateView';
import {useZoom} from '../../components/zoom/useZoom';
import {ZoomMenu} from '../../components/zoom/ZoomMenu';
import {useKeys} from '../../helpers/useKeys';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {AudioPicture} from './AudioPicture';
import {messages} from './messages';
import {OverPicture} from './OverPicture';
import {NoSoundLabel, SoundControls} from './SoundControls';
import {SystemPlayer} from './SystemPlayer';
import {TransportBar} from './TransportBar';
import {
  isVideoClip,
  playerParamsOf,
  type Clip,
  type VideoClip,
} from './useClip';
import {useVideoFeed} from './useVideoFeed';
import {VideoPicture} from './VideoPicture';

const InlineVideo = ({clip}: {clip: VideoClip}) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const {info, facts, playback} = clip;
  const zoom = useZoom(facts.size, facts.displayAspect);
  const feed = useVideoFeed(facts, playback);
  const [isBare, setBare] = useState(false);
  const openPlayer = () => navigator.push('Player', playerParamsOf(clip));
  useKeys({f: openPlayer});
  return (
    <>
      <VideoPicture
        clip={clip}
        feed={feed}
        zoom={zoom}
        onTap={() => setBare(!isBare)}
      />
      {!zoom.isFitted && <ZoomMenu zoom={zoom} />}
      <OverPicture isOver isHidden={isBare}>
        <TransportBar
          playback={playback}
          chapters={info.chapters}
          timeline={facts.timeline}
          shown={feed.stamp}>
          <SoundControls info={info} playback={playback} />
          <IconButton
            icon="arrows-alt"
            size={20}
            label={t(messages.openPlayer())}
            onPress={openPlayer}
          />
        </TransportBar>
      </OverPicture>
    </>
  );
};

/** Sound alone, or a video that only the system player may be able to show. */
const SystemOnly = ({clip}: {clip: Clip}) => {
  const t = useTranslate();
  const {info, uri, stream, failure, playback} = clip;
  return (
    <>
      <SystemPlayer uri={uri} playback={playback} isHidden={!stream} />
      {!stream && <AudioPicture clip={clip} />}
      <PictureLabels>
        {failure !== undefined && (
          <PictureLabel
            icon="warning"
            text={t(messages.noPicture({reason: failure}))}
          />
        )}
        <NoSoundLabel info={info} playback={playback} />
      </PictureLabels>
      <OverPicture isOver={stream !== undefined} isHidden={false}>
        <TransportBar playback={playback} chapters={info.chapters}>
          <SoundControls info={info} playback={playback} />
        </TransportBar>
      </OverPicture>
    </>
  );
};

/** A clip with its transport, filling the black area that it is given. */
export const InlinePlayer = ({clip}: {clip: Clip}) => {
  const t = useTranslate();
  if (isVideoClip(clip)) {
    return <InlineVideo clip={clip} />;
  }
  return clip.stream && clip.failure === undefined ? (
    <LoadingView label={t(messages.opening())} />
  ) : (
    <SystemOnly clip={clip} />
  );
};
