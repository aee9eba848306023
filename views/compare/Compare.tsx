import {useCallback} from 'react';
import {View} from 'react-native';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {LoadingView, StateView} from '../../components/StateView';
import {titles} from '../../components/titleMessages';
import {useLoaded} from '../../helpers/useLoaded';
import {useOpened, type Keep} from '../../helpers/useOpened';
import {useTranslate} from '../../helpers/useTranslate';
import {openComparison} from '../../media/compare/openComparison';
import {useServices} from '../../services/context';
import type {ScreenParams} from '../../services/Navigator';
import {Comparing} from './Comparing';
import {FileRows} from './FileRows';
import {messages} from './messages';
import type {Files} from './sides';
import {useChosenFiles} from './useChosenFiles';
import {useViewChoices} from './useViewChoices';

const useComparison = ({a, b}: Partial<Files> = {}) => {
  const {core} = useServices();
  const {value: opened, failure} = useOpened(
    useCallback(
      async (keep: Keep) => {
        const comparison = a && b && keep(openComparison(core, a, b));
        return comparison && {comparison, facts: await comparison.facts()};
      },
      [core, a, b],
    ),
  );
  const {value: exact} = useLoaded(
    useCallback(
      async () => opened?.comparison.facts({isExact: true}),
      [opened],
    ),
  );
  return {opened: opened && {...opened, facts: exact ?? opened.facts}, failure};
};

export const Compare = (params: ScreenParams['Compare']) => {
  const t = useTranslate();
  const chosen = useChosenFiles(params);
  const {opened, failure} = useComparison(chosen.files);
  const view = useViewChoices();
  const trouble = chosen.refusal ?? failure;
  const pictureOnly = {
    icon: 'fullscreen',
    label: t(messages.pictureOnly()),
    isOn: view.isPictureOnly,
    onPress: () => view.change({isPictureOnly: !view.isPictureOnly}),
  } as const;
  return (
    <Screen
      title={t(titles.compare())}
      onStage={Boolean(opened)}
      actions={opened ? [pictureOnly] : []}>
      {opened && chosen.files ? (
        <Comparing
          {...opened}
          files={chosen.files}
          chosen={chosen}
          view={view}
        />
      ) : (
        <Page>
          <View>
            <StateView
              icon="diff"
              title={t(messages.intro())}
              text={t(messages.introText())}
            />
          </View>
          <FileRows chosen={chosen} />
          {trouble !== undefined && <Notice tone="fail" text={t(trouble)} />}
          {trouble === undefined &&
            Boolean(chosen.names.a && chosen.names.b) && (
              <LoadingView label={t(messages.opening())} />
            )}
        </Page>
      )}
      {chosen.dialog}
    </Screen>
  );
};
