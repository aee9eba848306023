import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {titles} from '../../components/titleMessages';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {useNavigator} from '../../services/context';
import {messages} from './messages';
import {SpecList} from './SpecList';
import {SpecMenu} from './SpecMenu';
import {useSpecImport} from './useSpecImport';

export const Specs = () => {
  const t = useTranslate();
  const navigator = useNavigator();
  const {pick, failure} = useSpecImport();
  const [menuSpec, setMenuSpec] = useState<Spec>();
  return (
    <Screen title={t(titles.specs())}>
      <Page>
        {failure !== undefined && <Notice tone="fail" text={t(failure)} />}
        <ButtonRow style={look.buttons}>
          <Button
            kind="primary"
            icon="plus"
            label={t(messages.create())}
            pro="checks"
            onPress={() => navigator.push('SpecEditor', {})}
          />
          <Button
            icon="import"
            label={t(messages.import())}
            pro="checks"
            onPress={pick}
          />
        </ButtonRow>
        <SpecList
          onOpen={({id}) => navigator.push('SpecEditor', {specId: id})}
          renderButton={spec => (
            <IconButton
              icon="ellipsis"
              label={t(messages.more({name: spec.name}))}
              onPress={() => setMenuSpec(spec)}
            />
          )}
        />
      </Page>
      {menuSpec && (
        <SpecMenu spec={menuSpec} onClose={() => setMenuSpec(undefined)} />
      )}
    </Screen>
  );
};

const look = StyleSheet.create({
  buttons: {padding: GUTTER, paddingBottom: 4},
});
