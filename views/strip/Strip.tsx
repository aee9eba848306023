import {useEffect, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {JobProgress} from '../../components/JobProgress';
import {messages as common} from '../../components/messages';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {StatePage} from '../../components/StatePage';
import {titles} from '../../components/titleMessages';
import {READING_COLUMN} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import type {ScreenParams} from '../../services/Navigator';
import {useStored} from '../../store/hooks';
import {messages as storeMessages} from '../../store/messages';
import {selectRecents} from '../../store/recents';
import {messages} from './messages';
import {OutcomeList} from './OutcomeList';
import {Proof} from './Proof';
import {SaveBar} from './SaveBar';
import {useCleanCopies, type Outcome} from './useCleanCopies';

const OneOutcome = ({
  outcome,
  children,
}: PropsWithChildren<{outcome?: Outcome}>) => {
  const t = useTranslate();
  return outcome?.copy ? (
    <Proof copy={outcome.copy}>{children}</Proof>
  ) : (
    <StatePage
      icon="close-circle"
      color="fail"
      title={t(messages.refused())}
      text={t(outcome?.refusal ?? storeMessages.removedItem())}
    />
  );
};

const Outcomes = ({outcomes}: {outcomes: Outcome[]}) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const [chosen, setChosen] = useState<Outcome>();
  useEffect(
    () => chosen && navigator.interceptBack(() => setChosen(undefined)),
    [chosen, navigator],
  );
  const copies = outcomes.flatMap(({copy}) => copy ?? []);
  const saveBar = copies.length > 0 && <SaveBar copies={copies} />;
  return (
    <Screen
      title={chosen?.item.displayName ?? t(titles.strip())}
      leading={
        chosen && {
          icon: 'arrow-left',
          label: t(common.back()),
          onPress: () => setChosen(undefined),
        }
      }>
      {outcomes.length > 1 ? (
        <View style={[look.column, chosen && look.hidden]}>
          <OutcomeList outcomes={outcomes} onChoose={setChosen} />
          {saveBar}
        </View>
      ) : (
        <OneOutcome outcome={outcomes[0]}>{saveBar}</OneOutcome>
      )}
      {chosen && <OneOutcome outcome={chosen} />}
    </Screen>
  );
};

export const Strip = ({itemIds}: ScreenParams['Strip']) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const recents = useStored(selectRecents);
  // Taken once, so that a change to a row doesn't start the work again.
  const [items] = useState(() =>
    recents.filter(({id}) => itemIds.includes(id)),
  );
  const {outcomes, progress} = useCleanCopies(items);
  return outcomes ? (
    <Outcomes outcomes={outcomes} />
  ) : (
    <Screen title={t(titles.strip())}>
      <Page>
        <JobProgress
          label={t(messages.working({count: items.length}))}
          progress={items.length > 1 ? progress : undefined}
          onCancel={() => navigator.back()}
        />
      </Page>
    </Screen>
  );
};

const look = StyleSheet.create({
  column: {
    flex: 1,
    ...READING_COLUMN,
  },
  hidden: {display: 'none'},
});
