import {useState} from 'react';
import {ChoiceDialog} from '../../components/forms/ChoiceDialog';
import type {Option} from '../../components/forms/Option';
import {messages as common} from '../../components/messages';
import {PictureLabel} from '../../components/PictureLabel';
import {useKeys} from '../../helpers/useKeys';
import {useTranslate} from '../../helpers/useTranslate';
import {streamsOf} from '../../media/inspect/mainStream';
import type {MediaInfo} from '../../media/model/mediaInfo';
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
  return playback.system.isSilent && trackCountOf(info) > 0 ? (
    <PictureLabel icon="sound" text={t(messages.noSound())} />
  ) : null;
};

type Heard = number | 'default' | 'none';

const TrackDialog = ({
  playback,
  onClose,
}: {
  playback: Playback;
  onClose(): void;
}) => {
  const t = useTranslate();
  const {audioTracks = []} = playback.system;
  const canSwitch = audioTracks.length > 1;
  const tracks: Option<Heard>[] = canSwitch
    ? audioTracks.map(({index, title, language}, place) => ({
        value: index,
        label: title || t(common.track({number: place + 1})),
        detail: language || undefined,
      }))
    : [
        {
          value: 'default',
          label: t(messages.defaultTrack()),
          detail: t(messages.defaultTrackOnly()),
        },
      ];
  const heard = canSwitch
    ? (playback.audioTrack ?? audioTracks.find(({selected}) => selected)?.index)
    : 'default';
  return (
    <ChoiceDialog<Heard>
      label={t(messages.audioTrack())}
      options={[...tracks, {value: 'none', label: t(messages.mute())}]}
      value={playback.isMuted ? 'none' : heard}
      onChange={track => {
        playback.setMuted(track === 'none');
        if (typeof track === 'number') {
          playback.setAudioTrack(track);
        }
      }}
      onClose={onClose}
    />
  );
};

/** Mute or, for a file with several tracks, the choice of one or none. */
export const SoundControls = ({info, playback}: Props) => {
  const t = useTranslate();
  const [isChoosing, setChoosing] = useState(false);
  const {isMuted, setMuted} = playback;
  const toggle = () => setMuted(!isMuted);
  useKeys({m: toggle});
  if (playback.system.isSilent || trackCountOf(info) === 0) {
    return null;
  }
  const action =
    trackCountOf(info) > 1
      ? {label: t(messages.audioTrack()), onPress: () => setChoosing(true)}
      : {label: t(messages.mute()), onPress: toggle, isOn: isMuted};
  return (
    <>
      <TransportButton glyph={isMuted ? 'muted' : 'sound'} {...action} />
      {isChoosing && (
        <TrackDialog playback={playback} onClose={() => setChoosing(false)} />
      )}
    </>
  );
};
