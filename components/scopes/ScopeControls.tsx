import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {clamp} from '../../media/clamp';
import {Segments} from '../forms/Segments';
import {Slider} from '../forms/Slider';
import {messages as common} from '../messages';
import {Text} from '../Text';
import {messages} from './messages';
import type {Channels, ScopeChoices} from './useScopeChoices';

const INTENSITY_STEP = 5;

export const ScopeControls = ({choices}: {choices: ScopeChoices}) => {
  const t = useTranslate();
  const {kinds, channels, intensity} = choices.options;
  const percent = Math.round(intensity * 100);
  const setPercent = (value: number) =>
    choices.setIntensity(clamp(Math.round(value), 0, 100) / 100);
  const rgb = kinds.includes('waveform') ? messages.parade : messages.rgb;
  return (
    <View style={look.controls}>
      {kinds.some(kind => kind !== 'vectorscope') && (
        <Segments<Channels>
          label={t(messages.channels())}
          options={[
            {value: 'luma', label: t(messages.luma())},
            {value: 'rgb', label: t(rgb())},
          ]}
          value={channels}
          onChange={choices.setChannels}
        />
      )}
      {kinds.includes('vectorscope') && (
        <Segments
          label={t(messages.magnification())}
          options={[1, 2].map(times => ({
            value: times,
            label: t(messages.times({times})),
          }))}
          value={choices.magnification}
          onChange={choices.setMagnification}
        />
      )}
      {!choices.isLone && (
        <View style={look.intensity}>
          <Text aria-hidden variant="caption" color="muted">
            {t(messages.intensity())}
          </Text>
          <Slider
            label={t(messages.intensity())}
            value={percent}

            max={100}
            onStep={steps => setPercent(percent + steps * INTENSITY_STEP)}
            valueText={t(common.percent({percent}))}
            onChange={setPercent}
            style={look.slider}
          />
        </View>
      )}
    </View>
  );
};

const look = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTER,
  },
  intensity: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  slider: {flexGrow: 1, minWidth: 72},
});
