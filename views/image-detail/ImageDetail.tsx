import {StyleSheet, View} from 'react-native';
import {BadgeRow} from '../../components/BadgeRow';
import {DetailLayout} from '../../components/DetailLayout';
import {IconButton} from '../../components/IconButton';
import type {ItemProps} from '../../components/ItemScreen';
import {messages as common} from '../../components/messages';
import {messages as scopeMessages} from '../../components/scopes/messages';
import {Screen} from '../../components/Screen';
import {COLORS, RADIUS} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {isHdr} from '../../media/color/transfer';
import type {Notation} from '../../media/fields/Field';
import {turnedSize, turnOf} from '../../media/image/orientation';
import type {ImageMeta} from '../../media/model/image';
import {useNavigator} from '../../services/context';
import {useFileTools} from '../detail/useFileTools';
import {ImageTabs} from './ImageTabs';
import {messages} from './messages';
import {PhotoPreview} from './PhotoPreview';
import {usePhoto} from './usePhoto';
import {WhenDecoded} from './WhenDecoded';

const WELL_KNOWN_SPACE = /sRGB|Display P3|Adobe RGB|ProPhoto|BT\.2\d+/;

const badgesOf = (image: ImageMeta, notation: Notation) => {
  const {format, width, height, profile = '', transfer = ''} = image;
  const megapixels = (width * height) / 1e6;
  return [
    format,
    megapixels < 1
      ? `${width} × ${height}`
      : messages.megapixels({count: notation.number(megapixels, 0, 1)}),
    ...(WELL_KNOWN_SPACE.exec(profile) ?? []),
    ...(image.hasGainMap || isHdr(transfer) ? [messages.hdr()] : []),
    ...(image.gps ? [messages.gps()] : []),
  ];
};

const PhotoDetail = ({image, ...file}: ItemProps & {image: ImageMeta}) => {
  const t = useTranslate();
  const notation = useNotation();
  const navigator = useNavigator();
  const tools = useFileTools(file);
  const {item, uri} = file;
  const itemId = item.id;
  const photo = usePhoto(uri, image);
  const upright = turnedSize(image, turnOf(image.orientation));
  const badges = badgesOf(image, notation).map(t);
  const enlarge = () => navigator.push('ImageViewer', {itemId});

  const picture = (
    <WhenDecoded photo={photo}>
      {reader => (
        <>
          <PhotoPreview
            reader={reader}
            image={image}
            label={item.displayName}
            onTap={enlarge}
          />
          <View style={look.corner}>
            <IconButton
              icon="fullscreen"
              label={t(common.fullScreen())}
              onPress={enlarge}
            />
          </View>
        </>
      )}
    </WhenDecoded>
  );
  return (
    <Screen title={item.displayName} actions={[tools.compare]}>
      <DetailLayout
        picture={picture}
        aspect={upright.width / upright.height}
        badges={
          <BadgeRow badges={badges.map(value => ({label: value, value}))} />
        }
        tools={[
          {
            icon: 'eye-invisible',
            label: t(messages.strip()),
            onPress: () => navigator.push('Strip', {itemIds: [itemId]}),
          },
          {
            icon: 'fund',
            label: t(scopeMessages.scopes()),
            pro: 'scopes',
            disabled: photo.failure !== undefined,
            onPress: () =>
              navigator.push('ImageViewer', {itemId, showScopes: true}),
          },
          tools.export,
        ]}>
        <ImageTabs {...file} image={image} photo={photo} />
      </DetailLayout>
    </Screen>
  );
};

export const ImageDetail = (file: ItemProps) =>
  file.report.image && <PhotoDetail {...file} image={file.report.image} />;

const look = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    borderRadius: RADIUS,
    backgroundColor: COLORS.dark.scrim,
  },
});
