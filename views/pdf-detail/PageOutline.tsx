import {View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useNotation} from '../../helpers/useNotation';
import {paperText} from '../../media/fields/pdfFields';
import type {PdfPageSize} from '../../media/model/documents';

const MAX_SHEETS = 3;
const SHEET_STEP = 6;
const MAX_SIDE = 480;

/** The pages' shape as a stack of outlines. It doesn't show what is on them. */
export const PageOutline = ({size}: {size: PdfPageSize}) => {
  const look = useLook();
  const notation = useNotation();
  const [room, onLayout] = useLayoutSize();
  const fit = (side = 0) => Math.min(side - MAX_SHEETS * SHEET_STEP, MAX_SIDE);
  const scale = Math.min(
    fit(room?.width) / size.widthPt,
    fit(room?.height) / size.heightPt,
  );
  const shape = {width: size.widthPt * scale, height: size.heightPt * scale};
  const count = scale > 0 ? Math.min(size.pageCount, MAX_SHEETS) : 0;
  return (
    <View style={look.figure}>
      <View style={look.stack} onLayout={onLayout}>
        {Array.from({length: count}, (_, index) => {
          const shift = ((count - 1) / 2 - index) * SHEET_STEP;
          const transform = [{translateX: shift}, {translateY: -shift}];
          return (
            <View key={index} style={[look.sheet, shape, {transform}]}>
              <Icon name="file-pdf" size={32} color="muted" />
            </View>
          );
        })}
      </View>
      <Text variant="value" style={look.caption}>
        {paperText(size, notation)}
      </Text>
    </View>
  );
};

const useLook = themedLook(colors => ({
  figure: {flex: 1, justifyContent: 'center', gap: 8, padding: GUTTER},
  stack: {
    flex: 1,
    maxHeight: MAX_SIDE + MAX_SHEETS * SHEET_STEP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sheet: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  caption: {textAlign: 'center'},
}));
