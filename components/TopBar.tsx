import {StyleSheet, View} from 'react-native';
import {useTranslate} from '../helpers/useTranslate';
import {useNavigator} from '../services/context';
import type {Action} from './Action';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {Text} from './Text';

export interface TopBarProps {
  title: string;
  /** Those with an icon show only the icon; the others show their label. */
  actions?: Action[];
  /** Takes the place of Back, Close or Menu. */
  leading?: Action;
}

const BarButton = ({icon, ...action}: Action) =>
  icon ? (
    <IconButton {...action} icon={icon} />
  ) : (
    <Button {...action} kind="plain" />
  );

const useWayOut = (): Action => {
  const t = useTranslate();
  const navigator = useNavigator();
  const back = () => navigator.back();
  switch (navigator.place) {
    case 'root':
      return {
        label: t(messages.menu()),
        icon: 'menu',
        onPress: () => navigator.openMenu(),
      };
    case 'sheet':
      return {label: t(messages.close()), icon: 'close', onPress: back};
    default:
      return {label: t(messages.back()), icon: 'arrow-left', onPress: back};
  }
};

export const TopBar = ({title, actions = [], leading}: TopBarProps) => {
  const wayOut = useWayOut();
  return (
    <View style={look.bar}>
      <BarButton {...(leading ?? wayOut)} />
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={look.title}>
        {title}
      </Text>
      {actions.map(action => (
        <BarButton key={action.label} {...action} />
      ))}
    </View>
  );
};

const look = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 4,
  },
  title: {flex: 1, paddingHorizontal: 8},
});
