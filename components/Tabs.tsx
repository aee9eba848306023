import {ScrollView, View} from 'react-native';
import {themedLook} from '../helpers/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Key> {
  tabs: {key: Key; label: string; count?: number}[];
  selected: Key;
  onSelect(key: Key): void;
}

/** ui-lib's tab bar has no selected state or focus for a keyboard; this does. */
export const Tabs = <Key extends string>({
  tabs,
  selected,
  onSelect,
}: Props<Key>) => {
  const look = useLook();
  return (
    <View style={look.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={look.tabs}>
          {tabs.map(({key, label, count}) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === selected}
              onPress={() => onSelect(key)}
              style={[look.tab, key === selected && look.selected]}>
              <Text variant="label" color={key === selected ? 'ink' : 'muted'}>
                {label}
              </Text>
              {count ? (
                <Text variant="badge" color="accent">
                  {count}
                </Text>
              ) : null}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const useLook = themedLook(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  tabs: {flexDirection: 'row', paddingHorizontal: 6},
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.accent},
}));
