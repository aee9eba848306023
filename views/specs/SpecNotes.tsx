import {StyleSheet, View} from 'react-native';
import {Heading} from '../../components/Heading';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {messages} from './messages';

/** What a spec can't check, and where its figures come from. */
export const SpecNotes = ({spec}: {spec: Spec}) => {
  const t = useTranslate();
  return (['notChecked', 'source'] as const).map(
    key =>
      spec[key] !== undefined && (
        <View key={key}>
          <Heading title={t(messages[key]())} />
          <Text variant="small" color="muted" selectable style={look.note}>
            {t(spec[key])}
          </Text>
        </View>
      ),
  );
};

const look = StyleSheet.create({note: {paddingHorizontal: GUTTER}});
