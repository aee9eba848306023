import {useEffect} from 'react';
import {ItemScreen} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';
import {StateView} from '../../components/StateView';
import {useTranslate} from '../../helpers/useTranslate';
import type {ScreenParams} from '../../services/Navigator';
import {InlinePlayer} from './InlinePlayer';
import {messages} from './messages';
import {isVideoClip, useClip, type ClipFile} from './useClip';
import {VideoPlayer} from './VideoPlayer';

type Params = ScreenParams['Player'];

const ClipPlayer = ({
  timeMs,
  showScopes,
  onLeave,
  ...file
}: ClipFile & Params) => {
  const clip = useClip(file, timeMs);
  const {transport} = clip.playback;
  useEffect(
    () => () => onLeave?.(transport.get().timeMs),
    [onLeave, transport],
  );
  return isVideoClip(clip) ? (
    <VideoPlayer clip={clip} showScopes={showScopes} />
  ) : (
    <Screen onStage title={file.item.displayName}>
      <InlinePlayer clip={clip} />
    </Screen>
  );
};

export const Player = (params: Params) => {
  const t = useTranslate();
  return (
    <ItemScreen itemId={params.itemId}>
      {({item, report: {info}, uri}) =>
        info ? (
          <ClipPlayer {...params} item={item} info={info} uri={uri} />
        ) : (
          <Screen onStage title={item.displayName}>
            <StateView
              icon="file-exclamation"
              title={t(messages.notPlayable())}
            />
          </Screen>
        )
      }
    </ItemScreen>
  );
};
