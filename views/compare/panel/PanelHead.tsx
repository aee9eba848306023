import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Labelled} from '../../../components/forms/Labelled';
import {Segments} from '../../../components/forms/Segments';
import {Notice} from '../../../components/Notice';
import {Tabs} from '../../../components/Tabs';
import {Text} from '../../../components/Text';
import {GUTTER} from '../../../helpers/theme';
import {useTranslate} from '../../../helpers/useTranslate';
import {messages as player} from '../../player/messages';
import {messages} from '../messages';
import {otherSide} from '../sides';
import type {Session} from '../useSession';
import {MODES, TABS} from '../useViewChoices';

const GAINS = [1, 4, 16, 64];

/** The choice of view, what to know about it, and the tabs. */
export const PanelHead = ({
  session: {view, facts, playback},
}: {
  session: Session;
}) => {
  const t = useTranslate();
  const showsFigures =
    view.mode === 'difference' || (view.tab === 'scores' && !view.isLocked);
  return (
    <>
      <View style={look.choices}>
        <Segments
          label={t(messages.mode())}
          options={MODES.map(value => ({
            value,
            label: t(messages[value]()),
            pro: value === 'difference' ? 'differences' : undefined,
          }))}
          value={view.mode}
          onChange={mode => view.change({mode})}
        />
        {view.mode === 'ab' && (
          <ButtonRow>
            <Text variant="small" color="muted" style={look.hint}>
              {t(messages.abHint())}
            </Text>
            <Button
              label={t(
                messages.show({side: messages[otherSide(view.shown)]()}),
              )}
              onPress={view.swapShown}
            />
          </ButtonRow>
        )}
        {view.mode === 'difference' && (
          <Labelled label={t(messages.gain())}>
            <Segments
              label={t(messages.gain())}
              options={GAINS.map(gain => ({
                value: gain,
                label: t(messages.times({gain})),
              }))}
              value={view.gain}
              onChange={gain => view.change({gain})}
            />
          </Labelled>
        )}
      </View>
      {facts.scalingNotice && <Notice text={t(facts.scalingNotice)} />}
      {playback.system.isSilent && (
        <Notice tone="caution" text={t(player.noSound())} />
      )}
      {showsFigures &&
        facts.cautions.map(caution => (
          <Notice key={caution.id} tone="caution" text={t(caution)} />
        ))}
      <Tabs
        tabs={TABS.map(key => ({key, label: t(messages[key]())}))}
        selected={view.tab}
        onSelect={tab => view.change({tab})}
      />
    </>
  );
};

const look = StyleSheet.create({
  choices: {gap: 8, paddingVertical: 8, paddingHorizontal: GUTTER},
  hint: {flexGrow: 1, flexShrink: 1},
});
