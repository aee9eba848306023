import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Brand} from '../../components/Brand';
import {Segments} from '../../components/forms/Segments';
import {messages as common} from '../../components/messages';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {titles} from '../../components/titleMessages';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {useServices} from '../../services/context';
import {Licenses} from './Licenses';
import {messages} from './messages';
import {PrivacyPolicy} from './PrivacyPolicy';

const SECTIONS = ['privacy', 'licenses'] as const;

export const About = () => {
  const t = useTranslate();
  const {appVersion} = useServices().device;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('privacy');
  return (
    <Screen title={t(titles.about())}>
      <Page>
        <Brand
          name={t(common.appName())}
          text={t(messages.version({version: appVersion}))}
        />
        <View style={look.sections}>
          <Segments
            label={t(messages.sections())}
            options={SECTIONS.map(value => ({
              value,
              label: t(messages[value]()),
            }))}
            value={section}
            onChange={setSection}
          />
        </View>
        {section === 'privacy' ? <PrivacyPolicy /> : <Licenses />}
      </Page>
    </Screen>
  );
};

const look = StyleSheet.create({sections: {paddingHorizontal: GUTTER}});
