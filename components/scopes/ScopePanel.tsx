import {StyleSheet, View} from 'react-native';
import type {Live} from '../../helpers/live';
import {COLORS, GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {clamp} from '../../media/clamp';
import type {ColorDescription} from '../../media/color/ColorDescription';
import {
  SCOPE_KINDS,
  type ScopeKind,
  type Scopes,
} from '../../media/scopes/Scopes';
import {Segments} from '../forms/Segments';
import {Slider} from '../forms/Slider';
import {messages as common} from '../messages';
import {Notice} from '../Notice';
import {Page} from '../Page';
import {Stage} from '../Stage';
import {Tabs} from '../Tabs';
import {Text} from '../Text';
import {messages} from './messages';
import {ScopeFigure} from './ScopeFigure';
import {ScopeSummary} from './ScopeSummary';
import type {Channels, ScopeChoices} from './useScopeChoices';

const INTENSITY_STEP = 5;

interface Props {
  choices: ScopeChoices;
  reading: Live<Scopes | undefined>;
  color: ColorDescription;
}

const Controls = ({choices}: Pick<Props, 'choices'>) => {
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
    </View>
  );
};

/** Fills its parent with the chosen scope, and the other two if they fit. */
export const ScopePanel = ({choices, reading, color}: Props) => {
  const t = useTranslate();
  const {kinds, channels} = choices.options;
  const [chosen, ...others] = kinds.map(kind => (
    <ScopeFigure key={kind} kind={kind} channels={channels} reading={reading} />
  ));
  const assumed = (color.assumed ?? []).flatMap(tag =>
    tag === 'primaries' ? [] : t(messages[tag]()),
  );
  return (
    <Stage style={look.fill} onLayout={choices.onLayout}>
      <Tabs<ScopeKind>
        tabs={SCOPE_KINDS.map(key => ({key, label: t(messages[key]())}))}
        selected={kinds[0]}
        onSelect={choices.setKind}
      />
      <Page fullWidth contentContainerStyle={look.content}>
        {color.unreadable ? (
          <Notice tone="caution" text={t(color.unreadable)} />
        ) : (
          <>
            <View style={look.chosen}>{chosen}</View>
            {choices.arrangement !== 'single' && (
              <View style={[look.others, look[choices.arrangement]]}>
                {others}
              </View>
            )}
            <ScopeSummary reading={reading} />
            <Controls choices={choices} />
            {assumed.length > 0 && (
              <Text variant="caption" color="muted" style={look.assumed}>
                {t(messages.assumed({tags: assumed.join(', ')}))}
              </Text>
            )}
          </>
        )}
      </Page>
    </Stage>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingBottom: 4},
  chosen: {flex: 4, minHeight: 150},
  others: {gap: 1, paddingTop: 1, backgroundColor: COLORS.dark.rule},
  grid: {flex: 3, flexDirection: 'row'},
  column: {flex: 7},
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTER,
  },
  intensity: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  slider: {flexGrow: 1, minWidth: 72},
  assumed: {paddingHorizontal: GUTTER, paddingTop: 4},
});
