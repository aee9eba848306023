import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';

interface Props {
  isClean: boolean;
  title: string;
  text: string;
}

export const Verdict = ({isClean, title, text}: Props) => (
  <View role="status" style={look.verdict}>
    <View style={look.headline}>
      <Icon
        name={isClean ? 'check-circle' : 'warning'}
        size={24}
        color={isClean ? 'pass' : 'caution'}
      />
      <Text variant="title" role="heading" aria-level={2} style={look.title}>
        {title}
      </Text>
    </View>
    <Text variant="small" color="muted">
      {text}
    </Text>
  </View>
);

const look = StyleSheet.create({
  verdict: {gap: 8, padding: GUTTER, paddingBottom: 12},
  headline: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
});
