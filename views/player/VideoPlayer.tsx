import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {messages as common} from '../../components/messages';
import {ScopePanel} from '../../components/scopes/ScopePanel';
import {useScopeChoices} from '../../components/scopes/useScopeChoices';
import {Screen} from '../../components/Screen';
import {Toolbar} from '../../components/Toolbar';
import {useZoom} from '../../components/zoom/useZoom';
import {ZoomMenu} from '../../components/zoom/ZoomMenu';
import {COLORS} from '../../helpers/theme';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import {useServices} from '../../services/context';
import {useCapture} from '../still/useCapture';
import {BitrateChart} from './BitrateChart';
import {ExposureKey} from './ExposureKey';
import {messages} from './messages';
import {OverPicture} from './OverPicture';
import {PixelMarker} from './PixelMarker';
import {PixelReadout} from './PixelReadout';
import {SoundControls} from './SoundControls';
import {TransportBar} from './TransportBar';
import type {VideoClip} from './useClip';
import {useFullScreen} from './useFullScreen';
import {usePlayerTools} from './usePlayerTools';
import {useVideoFeed} from './useVideoFeed';
import {VideoPicture} from './VideoPicture';

const ROOMY_FROM = 560;
const MAX_SHARE_ABOVE_SCOPES = 0.275;

interface Props {
  clip: VideoClip;
  showScopes?: boolean;
}

export const VideoPlayer = ({clip, showScopes}: Props) => {
  const t = useTranslate();
  const {item, info, facts, playback} = clip;
  const {device} = useServices();
  const room = useRoom();
  // In a narrow split view, a tablet is laid out as a phone.
  const isBeside =
    room.isLandscape || (device.isTablet && room.width >= ROOMY_FROM);
  const isShort = room.isLandscape && room.height < ROOMY_FROM;
  const isUnreadable = facts.color.unreadable !== undefined;

  const {isFull, isBare, ...full} = useFullScreen();
  const zoom = useZoom(facts.size, facts.displayAspect);
  const {shown, readPixel, tools} = usePlayerTools(zoom, {
    showScopes,
    hasOnePanel: isShort || !isBeside,
    isUnreadable,
  });
  const choices = useScopeChoices();
  const capture = useCapture(clip);
  const hasScopes = shown.scopes && !isFull;
  const pixel = isFull ? undefined : shown.pixel;
  const feed = useVideoFeed(facts, playback, {
    scopes: hasScopes && !isUnreadable ? choices.options : undefined,
    pixel,
    falseColor: shown.falseColor,
  });
  const bitrate = shown.bitrate && !isFull && (
    <View style={[look.chart, isShort && look.side]}>
      <BitrateChart clip={clip} />
    </View>
  );
  const isAboveScopes = hasScopes && !isBeside;
  const pictureHeight = Math.min(
    room.width / facts.displayAspect,
    room.height * MAX_SHARE_ABOVE_SCOPES,
  );

  return (
    <Screen
      onStage
      title={item.displayName}
      hideTopBar={isFull}
      actions={isShort ? [...tools, capture.tool] : []}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[look.body, isBeside && look.beside]}>
        <View style={isBeside ? look.fill : !isAboveScopes && look.body}>
          <View style={isAboveScopes ? {height: pictureHeight} : look.picture}>
            <VideoPicture
              clip={clip}
              feed={feed}
              zoom={zoom}
              onTap={isFull ? full.toggleBare : readPixel}>
              {pixel && <PixelMarker zoom={zoom} pixel={pixel} />}
            </VideoPicture>
            {!isBare && <ZoomMenu zoom={zoom} />}
          </View>
          {pixel && <PixelReadout pixel={feed.pixel} />}
          <OverPicture isOver={isFull} isHidden={isBare}>
            {feed.falseColor && <ExposureKey transfer={facts.color.transfer} />}
            <TransportBar
              playback={playback}
              chapters={info.chapters}
              timeline={facts.timeline}
              shown={feed.stamp}>
              <SoundControls info={info} playback={playback} />
              <IconButton
                icon={isFull ? 'fullscreen-exit' : 'fullscreen'}
                size={20}
                label={t(
                  isFull ? messages.leaveFullScreen() : common.fullScreen(),
                )}
                onPress={full.toggle}
              />
            </TransportBar>
          </OverPicture>
          {!isShort && bitrate}
        </View>
        {isShort && bitrate}
        {hasScopes && (
          <View style={isBeside ? look.side : look.below}>
            <View style={StyleSheet.absoluteFill}>
              <ScopePanel
                choices={choices}
                reading={feed.scopes}
                color={facts.color}
              />
            </View>
          </View>
        )}
      </ScrollView>
      {!isShort && !isFull && <Toolbar tools={[...tools, capture.tool]} />}
      {capture.status}
    </Screen>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  body: {flexGrow: 1},
  picture: {flex: 1, minHeight: 120},
  below: {flex: 1, minHeight: 280},
  beside: {flexDirection: 'row'},
  side: {width: '46%', borderLeftWidth: 1, borderColor: COLORS.dark.rule},
  chart: {justifyContent: 'center', paddingVertical: 12},
});
