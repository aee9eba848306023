import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {themedLook} from '../helpers/theme';
import {useLayoutSize} from '../helpers/useLayoutSize';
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
  const scroller = useRef<ScrollView>(null);
  const [size, onLayout] = useLayoutSize();
  const [middles, setMiddles] = useState<Partial<Record<Key, number>>>({});
  const x = Math.max((middles[selected] ?? 0) - (size?.width ?? 0) / 2, 0);
  const animated = !useReducedMotion();
  useEffect(() => {
    scroller.current?.scrollTo({x, animated});
  }, [x, animated]);

  return (
    <View style={look.bar} onLayout={onLayout}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={look.tabs}>
          {tabs.map(({key, label, count}) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === selected}
              onPress={() => onSelect(key)}
              onLayout={({nativeEvent: {layout}}) =>
                setMiddles(known => ({
                  ...known,
                  [key]: layout.x + layout.width / 2,
                }))
              }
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
