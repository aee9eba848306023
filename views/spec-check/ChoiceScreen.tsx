import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Heading} from '../../components/Heading';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {MediaItem} from '../../media/model/item';
import {useNavigator} from '../../services/context';
import {selectChecks} from '../../store/checks';
import {useStored} from '../../store/hooks';
import {messages as specMessages} from '../specs/messages';
import {SpecList} from '../specs/SpecList';
import {EarlierResult} from './EarlierResult';
import {messages} from './messages';

export const ChoiceScreen = ({item}: {item: MediaItem}) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const earlier = useStored(selectChecks).filter(
    ({result}) => result.itemId === item.id,
  );
  const open = (specId: string) =>
    navigator.push('SpecCheck', {itemId: item.id, specId});
  return (
    <Screen title={t(messages.title())}>
      <Page>
        <View style={look.intro}>
          <Text variant="title">{item.displayName}</Text>
          <Text color="muted">{t(messages.choose())}</Text>
          <ButtonRow style={look.buttons}>
            <Button
              icon="plus"
              label={t(specMessages.create())}
              onPress={() => navigator.push('SpecEditor', {})}
            />
            <Button
              icon="file-add"
              label={t(messages.fromFile())}
              onPress={() =>
                navigator.push('SpecEditor', {fromItemId: item.id})
              }
            />
          </ButtonRow>
        </View>
        {earlier.length > 0 && <Heading title={t(messages.earlier())} />}
        {earlier.map(kept => (
          <EarlierResult
            key={kept.result.specId}
            kept={kept}
            item={item}
            onPress={() => open(kept.result.specId)}
          />
        ))}
        <SpecList onOpen={spec => open(spec.id)} />
      </Page>
    </Screen>
  );
};

const look = StyleSheet.create({
  intro: {gap: 4, padding: GUTTER, paddingBottom: 4},
  buttons: {marginTop: 8},
});
