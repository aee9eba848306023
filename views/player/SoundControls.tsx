import {useState} from 'react';
import {ChoiceDialog} from '../../components/forms/ChoiceDialog';
import {IconButton} from '../../components/IconButton';
import {PictureLabel} from '../../components/PictureLabel';
import {useKeys} from '../../helpers/useKeys';
import {useTranslate} from '../../helpers/useTranslate';
import {streamsOf} from '../../media/inspect/mainStream';
import type {MediaInfo} from '../../media/model/mediaInfo';
import {useStoreDispatch} from '../../store/hooks';
import {showToast} from '../../store/toast';
import {messages} from './messages';
import {TransportButton} from './TransportButton';
import type {Playback} from './usePlayback';

interface Props {
  info: MediaInfo;
  playback: Playback;
}

const trackCountOf = (info: MediaInfo) => streamsOf(info, 'audio').length;

export const NoSoundLabel = ({info, playback}: Props) => {
  const t = useTranslate();
  return playback.system.isRefused && trackCountOf(info) > 0 ? (
    <PictureLabel icon="sound" text={t(messages.noSound())} />
  ) : null;
};

/** Mute, and the choice of track for a file that has several. */
export const SoundControls = ({info, playback}: Props) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const [isChoosing, setChoosing] = useState(false);
  const {audioTracks = [], isRefused} = playback.system;
  useKeys({m: playback.toggleMute});
  if (isRefused || trackCountOf(info) === 0) {
    return null;
  }
  return (
    <>
      {trackCountOf(info) > 1 && (
        <IconButton
          icon="customer-service"
          size={20}
          label={t(messages.audioTrack())}
          onPress={() =>
            audioTracks.length > 1
              ? setChoosing(true)
              : dispatch(showToast(messages.defaultTrackOnly()))
          }
        />
      )}
      <TransportButton
        glyph={playback.isMuted ? 'muted' : 'sound'}
        label={t(messages.mute())}
        isOn={playback.isMuted}
        onPress={playback.toggleMute}
      />
      {isChoosing && (
        <ChoiceDialog
          label={t(messages.audioTrack())}
          options={audioTracks.map(({index, title, language}, place) => ({
            value: index,
            label: title || t(messages.track({number: place + 1})),
            detail: language || undefined,
          }))}
          value={
            playback.audioTrack ??
            audioTracks.find(({selected}) => selected)?.index
          }
          onChange={playback.setAudioTrack}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};
