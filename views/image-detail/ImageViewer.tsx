import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ItemScreen, type ItemProps} from '../../components/ItemScreen';
import {messages as scopeMessages} from '../../components/scopes/messages';
import {PictureScopes} from '../../components/scopes/PictureScopes';
import {Screen} from '../../components/Screen';
import {PictureViewer} from '../../components/zoom/PictureViewer';
import {useZoom} from '../../components/zoom/useZoom';
import {ZoomControls} from '../../components/zoom/ZoomControls';
import {COLORS} from '../../helpers/theme';
import {useGate} from '../../helpers/useGate';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import type {ImageMeta} from '../../media/model/image';
import type {PictureReader} from '../../media/picture/PictureReader';
import type {ScreenParams} from '../../services/Navigator';
import {PhotoLabels} from './PhotoLabels';
import {usePhoto} from './usePhoto';
import {WhenDecoded} from './WhenDecoded';

interface Props {
  reader: PictureReader;
  image?: ImageMeta;
  label: string;
  hasScopes: boolean;
}

const PictureAndScopes = ({reader, image, label, hasScopes}: Props) => {
  const {isLandscape} = useRoom();
  const zoom = useZoom(reader.shape);
  return (
    <View style={[look.fill, isLandscape && look.beside]}>
      <View style={look.fill}>
        <PictureViewer zoom={zoom} label={label} draw={reader.draw} />
        {image && <PhotoLabels image={image} reader={reader} />}
        <View style={look.controls}>
          <ZoomControls zoom={zoom} />
        </View>
      </View>
      {hasScopes && (
        <View style={isLandscape ? look.scopesBeside : look.scopesBelow}>
          <PictureScopes reader={reader} />
        </View>
      )}
    </View>
  );
};

const Viewer = ({
  item,
  report: {image},
  uri,
  showScopes,
}: ItemProps & {showScopes: boolean}) => {
  const t = useTranslate();
  const photo = usePhoto(uri, image);
  const [wantsScopes, setWantsScopes] = useState(showScopes);
  const hasScopes = !useGate('scopes').isLocked && wantsScopes;
  return (
    <Screen
      onStage
      title={item.displayName}
      actions={[
        {
          icon: 'fund',
          label: t(scopeMessages.scopes()),
          pro: 'scopes',
          isOn: hasScopes,
          onPress: () => setWantsScopes(!hasScopes),
        },
      ]}>
      <WhenDecoded photo={photo}>
        {reader => (
          <PictureAndScopes
            reader={reader}
            image={image}
            label={item.displayName}
            hasScopes={hasScopes}
          />
        )}
      </WhenDecoded>
    </Screen>
  );
};

export const ImageViewer = ({
  itemId,
  showScopes = false,
}: ScreenParams['ImageViewer']) => (
  <ItemScreen itemId={itemId}>
    {file => <Viewer {...file} showScopes={showScopes} />}
  </ItemScreen>
);

const look = StyleSheet.create({
  fill: {flex: 1},
  beside: {flexDirection: 'row'},
  controls: {padding: 4, backgroundColor: COLORS.dark.ground},
  scopesBeside: {
    width: '44%',
    maxWidth: 640,
    borderLeftWidth: 1,
    borderColor: COLORS.dark.rule,
  },
  scopesBelow: {
    height: '52%',
    borderTopWidth: 1,
    borderColor: COLORS.dark.rule,
  },
});
