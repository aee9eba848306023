import {memo, useCallback} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedLook} from '../../helpers/theme';
import {useLoaded} from '../../helpers/useLoaded';
import {useTranslate} from '../../helpers/useTranslate';
import type {JobOptions} from '../../media/job';
import type {ArchiveEntry} from '../../media/model/documents';
import {useServices} from '../../services/context';
import type {PictureCanvas} from '../../services/Surfaces';
import {drawThumbnail} from './drawThumbnail';
import {messages} from './messages';
import {useExactSize} from './useExactSize';

export const CELL_PADDING = 4;
const HEIGHT_OVER_WIDTH = 1.5;

interface Props {
  uri: string;
  entry: ArchiveEntry;
  index: number;
  /** Of the thumbnail, without the cell's padding. */
  width: number;
  onPress(index: number): void;
}

export const PageCell = memo(({uri, entry, index, width, onPress}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const exact = useExactSize();
  const {core, surfaces} = useServices();
  const density = useWindowDimensions().scale;
  const height = Math.round(width * HEIGHT_OVER_WIDTH);
  const {value: picture, failure} = useLoaded(
    useCallback(
      (options: JobOptions) => {
        const room = {width: width * density, height: height * density};
        return drawThumbnail(core, uri, entry, room, options);
      },
      [core, density, entry, height, uri, width],
    ),
  );
  const show = useCallback(
    (canvas: PictureCanvas | null) => canvas?.draw(picture),
    [picture],
  );
  // A black line is left all round, or a white page would have no edge.
  const fit = picture
    ? Math.min((width - 2) / picture.width, (height - 2) / picture.height)
    : 0;

  return (
    <Touchable onPress={() => onPress(index)} style={look.cell}>
      <View style={[look.frame, picture && look.stage, {width, height}]}>
        {picture && (
          <surfaces.PictureSurface
            ref={show}
            testID="thumbnail"
            style={{width: picture.width * fit, height: picture.height * fit}}
          />
        )}
        {failure !== undefined && (
          <>
            <Icon
              name={entry.encrypted ? 'key' : 'file-exclamation'}
              color="muted"
            />
            <Text variant="caption" color="muted" style={look.centered}>
              {t(messages.noThumbnail())}
            </Text>
          </>
        )}
      </View>
      <View style={{width}}>
        <Text variant="label">{t(messages.page({number: index + 1}))}</Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="head">
          {entry.name.split(/[/\\]/).pop()}
        </Text>
        <Text variant="caption" color="muted">
          {t(messages.compressed({size: exact(entry.compressedBytes)}))}
        </Text>
      </View>
    </Touchable>
  );
});

const useLook = themedLook(colors => ({
  cell: {gap: 4, padding: CELL_PADDING, paddingBottom: 12},
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.pressed,
  },
  stage: {backgroundColor: colors.stage},
  centered: {textAlign: 'center'},
}));
