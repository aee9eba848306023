import {StyleSheet, View} from 'react-native';
import {useRoom} from '../helpers/useRoom';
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
  const {isCramped} = useRoom();
  const isTitleBelow = isCramped && actions.some(({icon}) => !icon);
  const heading = (
    <Text
      variant="title"
      role="heading"
      aria-level={1}
      numberOfLines={isCramped ? 2 : 1}
      ellipsizeMode={isCramped ? 'tail' : 'middle'}
      style={look.title}>
      {title}
    </Text>
  );
  return (
    <View style={look.bar}>
      <View style={look.line}>
        <BarButton {...(leading ?? wayOut)} />
        <View style={look.fill}>{!isTitleBelow && heading}</View>
        {actions.map(action => (
          <BarButton key={action.label} {...action} />
        ))}
      </View>
      {isTitleBelow && heading}
    </View>
  );
};

const look = StyleSheet.create({
  bar: {paddingHorizontal: 4},
  line: {flexDirection: 'row', alignItems: 'center', minHeight: 52},
  fill: {flex: 1},
  title: {paddingHorizontal: 8, paddingVertical: 4},
});
