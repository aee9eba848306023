import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Heading} from '../../components/Heading';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {privacyHeadings, privacyTexts} from './messages';

const TOPICS = Object.keys(privacyTexts) as (keyof typeof privacyTexts)[];

export const PrivacyPolicy = () => {
  const t = useTranslate();
  return TOPICS.map(topic => (
    <Fragment key={topic}>
      <Heading title={t(privacyHeadings[topic]())} />
      <Text color="muted" style={look.prose}>
        {t(privacyTexts[topic]())}
      </Text>
    </Fragment>
  ));
};

const look = StyleSheet.create({prose: {paddingHorizontal: GUTTER}});
