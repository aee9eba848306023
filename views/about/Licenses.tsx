import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {LIBRARIES, type Library} from './libraries';
import {LicenseDialog} from './LicenseDialog';
import {messages} from './messages';

export const Licenses = () => {
  const t = useTranslate();
  const [opened, open] = useState<Library>();
  return (
    <>
      <Text style={look.prose}>{t(messages.lgpl())}</Text>
      {LIBRARIES.map(library => (
        <ListRow
          key={library.name}
          label={library.name}
          detail={library.license}
          onPress={() => open(library)}
        />
      ))}
      {opened && (
        <LicenseDialog library={opened} onClose={() => open(undefined)} />
      )}
    </>
  );
};

const look = StyleSheet.create({prose: {padding: GUTTER}});
