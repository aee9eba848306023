import {View} from 'react-native';
import {GUTTER, themedLook} from '../helpers/theme';
import {useTranslate} from '../helpers/useTranslate';
import {Button} from './Button';
import {messages} from './messages';
import {Text} from './Text';

interface Props {
  label: string;
  /** From 0 to 1, once it is known. */
  progress?: number;
  onCancel(): void;
}

export const JobProgress = ({label, progress, onCancel}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const percent =
    progress === undefined ? undefined : Math.floor(progress * 100);
  return (
    <View style={look.job}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={look.status}>
        <View style={look.words}>
          <Text variant="small" numberOfLines={2} style={look.label}>
            {label}
          </Text>
          {percent !== undefined && (
            <Text variant="value" color="muted">
              {t(messages.percent({percent}))}
            </Text>
          )}
        </View>
        <View style={look.track}>
          <View style={[look.done, {width: `${percent ?? 0}%`}]} />
        </View>
      </View>
      <Button label={t(messages.cancel())} onPress={onCancel} />
    </View>
  );
};

const useLook = themedLook(colors => ({
  job: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    padding: GUTTER,
  },
  status: {flex: 1, gap: 8},
  words: {flexDirection: 'row', gap: 8},
  label: {flex: 1},
  track: {height: 4, backgroundColor: colors.rule},
  done: {height: 4, backgroundColor: colors.accent},
}));
