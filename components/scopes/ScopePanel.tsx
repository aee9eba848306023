import {StyleSheet, View} from 'react-native';
import type {Live} from '../../helpers/live';
import {COLORS, GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {ColorDescription} from '../../media/color/ColorDescription';
import {
  SCOPE_KINDS,
  type ScopeKind,
  type Scopes,
} from '../../media/scopes/Scopes';
import {Notice} from '../Notice';
import {Page} from '../Page';
import {Stage} from '../Stage';
import {Tabs} from '../Tabs';
import {Text} from '../Text';
import {messages} from './messages';
import {ScopeControls} from './ScopeControls';
import {ScopeFigure} from './ScopeFigure';
import {ScopeSummary} from './ScopeSummary';
import type {ScopeChoices} from './useScopeChoices';

interface Props {
  choices: ScopeChoices;
  reading: Live<Scopes | undefined>;
  color: ColorDescription;
}

/** Fills its parent with the chosen scope, and the other two if they fit. */
export const ScopePanel = ({choices, reading, color}: Props) => {
  const t = useTranslate();
  const {kinds, channels} = choices.options;
  const [chosen, ...others] = kinds.map(kind => (
    <ScopeFigure
      key={kind}
      kind={kind}
      channels={channels}
      magnification={choices.magnification}
      reading={reading}
    />
  ));
  const assumed = (color.assumed ?? []).flatMap(tag =>
    tag === 'primaries' ? [] : t(messages[tag]()),
  );
  return (
    <Stage style={look.fill} onLayout={choices.onLayout}>
      {!choices.isLone && (
        <Tabs<ScopeKind>
          tabs={SCOPE_KINDS.map(key => ({key, label: t(messages[key]())}))}
          selected={kinds[0]}
          onSelect={choices.setKind}
        />
      )}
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
            <ScopeControls choices={choices} />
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
  assumed: {paddingHorizontal: GUTTER, paddingTop: 4},
});
