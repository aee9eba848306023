import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {GUTTER, themedLook} from '../../../helpers/theme';
import {useNotation} from '../../../helpers/useNotation';
import {useRoom} from '../../../helpers/useRoom';
import {useTranslate} from '../../../helpers/useTranslate';
import {amountText} from '../../../media/fields/units';
import type {Measured} from '../../../media/model/measured';
import type {Clip} from '../../player/useClip';
import {LIGHT_LEVELS} from './lightFindings';
import {messages} from './messages';

/** Declared beside measured. A row goes to the frame that set its value. */
export const LightTable = ({
  clip,
  measured,
}: {
  clip: Clip;
  measured: Measured;
}) => {
  const t = useTranslate();
  const look = useLook();
  const notation = useNotation();
  const {hasLargeText} = useRoom();
  const {ruler, transport} = clip.playback;
  const nitsText = (nits?: number) =>
    nits === undefined
      ? t(messages.notStated())
      : amountText(nits, 'nits', notation);
  return (
    <View testID="light-levels">
      <View aria-hidden style={look.row}>
        {!hasLargeText && <View style={look.name} />}
        {[messages.declared(), messages.measured()].map(heading => (
          <Text
            key={heading.id}
            variant="caption"
            color="muted"
            style={look.cell}>
            {t(heading)}
          </Text>
        ))}
      </View>
      {LIGHT_LEVELS.map((key, index) => {
        const timeMs = ruler.timeOfMark(measured[`${key}AtMs`] ?? 0);
        const texts = {
          name: t(messages[key]()),
          declared: nitsText(clip.stream?.[key] || undefined),
          measured: nitsText(measured[key]),
          time: ruler.textAt(timeMs),
        };
        return (
          <Touchable
            key={key}
            accessibilityHint={t(messages.rowHint())}
            onPress={() => transport.stopAt(timeMs)}
            style={[look.row, index === 0 && look.stripe]}>
            <Text
              variant="small"
              color="muted"
              style={hasLargeText ? look.above : look.name}>
              {texts.name}
            </Text>
            <Text variant="value" style={look.cell}>
              {texts.declared}
            </Text>
            <View style={look.cell}>
              <Text variant="value">{texts.measured}</Text>
              <Text variant="caption" color="accent">
                {t(messages.at({time: texts.time}))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useLook = themedLook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
  },
  stripe: {backgroundColor: colors.stripe},
  name: {flex: 3},
  above: {width: '100%'},
  cell: {flex: 4},
}));
