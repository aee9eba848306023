import {Linking, StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {useStoreDispatch} from '../../store/hooks';
import {showToast} from '../../store/toast';
import {LIBRARIES} from './libraries';
import {messages} from './messages';

export const Licenses = () => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const open = (url: string) =>
    Linking.openURL(url).catch(() =>
      dispatch(showToast(messages.linkFailed())),
    );
  return (
    <>
      <View style={look.prose}>
        <Text>{t(messages.lgpl())}</Text>
        <Text variant="small" color="muted">
          {t(messages.licensesHint())}
        </Text>
      </View>
      {LIBRARIES.map(({name, license, credit, url}) => (
        <ListRow
          key={name}
          label={name}
          detail={credit ? `${license} · ${credit}` : license}
          onPress={() => open(url)}
        />
      ))}
    </>
  );
};

const look = StyleSheet.create({prose: {gap: 8, padding: GUTTER}});
