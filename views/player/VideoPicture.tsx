import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {PictureLabel, PictureLabels} from '../../components/PictureLabel';
import {PictureLayers} from '../../components/zoom/PictureLayers';
import type {Zoom} from '../../components/zoom/useZoom';
import {ZoomFrame} from '../../components/zoom/ZoomFrame';
import type {ZoomTouches} from '../../components/zoom/zoomGesture';
import {ZoomLayer} from '../../components/zoom/ZoomLayer';
import {useLive, useLivePart} from '../../helpers/live';
import {useTranslate} from '../../helpers/useTranslate';
import {isHdr} from '../../media/color/transfer';
import {messages} from './messages';
import {NoSoundLabel} from './SoundControls';
import {SystemPlayer} from './SystemPlayer';
import type {VideoClip} from './useClip';
import type {VideoFeed} from './useVideoFeed';

interface Props extends Pick<ZoomTouches, 'onTap'> {
  clip: VideoClip;
  feed: VideoFeed;
  zoom: Zoom;
}

/** The core's frames over the system player, with what to know about them. */
export const VideoPicture = ({
  clip: {item, info, uri, facts, playback},
  feed,
  zoom,
  onTap,
  children,
}: PropsWithChildren<Props>) => {
  const t = useTranslate();
  const trouble = useLive(feed.trouble);
  const hasCoreFrame = useLivePart(feed.stamp, Boolean);
  const {unreadable, transfer} = facts.color;
  return (
    <View style={look.fill}>
      <ZoomFrame
        zoom={zoom}
        label={t(messages.picture({name: item.displayName}))}
        onTap={onTap}>
        {zoom.geometry && (
          <ZoomLayer geometry={zoom.geometry} live={zoom.live}>
            <SystemPlayer
              uri={uri}
              playback={playback}
              isHidden={feed.drawsPicture && (hasCoreFrame || Boolean(trouble))}
            />
          </ZoomLayer>
        )}
        <PictureLayers ref={feed.setTarget} zoom={zoom} />
        {children}
      </ZoomFrame>
      <PictureLabels>
        {hasCoreFrame && unreadable && (
          <PictureLabel icon="warning" text={t(unreadable)} />
        )}
        {hasCoreFrame && !unreadable && isHdr(transfer) && !feed.falseColor && (
          <PictureLabel text={t(messages.toneMapped())} />
        )}
        <NoSoundLabel info={info} playback={playback} />
        {trouble !== undefined && (
          <PictureLabel icon="warning" text={t(trouble)} />
        )}
      </PictureLabels>
    </View>
  );
};

const look = StyleSheet.create({fill: {flex: 1}});
