import {
  useDeferredValue,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {FlatList, View} from 'react-native';
import {SearchField} from '../../components/forms/SearchField';
import {NoMatch} from '../../components/NoMatch';
import {matcherOf} from '../../helpers/search';
import {GUTTER, themedLook} from '../../helpers/theme';

interface Props<Item> {
  searchLabel: string;
  items: Item[];
  /** What the search looks through. It must not change between renders. */
  textOf(item: Item): string;
  /** Memoized, since scrolling renders the list often. */
  Row: ComponentType<{item: Item}>;
  notices?: ReactNode;
  /** Stands in for the list when there are no items at all. */
  empty: ReactElement;
}

/** A striped list of any length under a search field. */
export const SearchableList = <Item,>({
  searchLabel,
  items,
  textOf,
  Row,
  notices,
  empty,
}: Props<Item>) => {
  const look = useLook();
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query.trim());
  const listed = useMemo(() => {
    const matches = matcherOf(sought);
    return sought ? items.filter(item => matches(textOf(item))) : items;
  }, [items, sought, textOf]);
  return (
    <FlatList
      tabIndex={0}
      data={listed}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      windowSize={7}
      contentContainerStyle={look.list}
      ListHeaderComponent={
        <>
          {notices}
          {items.length > 0 && (
            <SearchField
              label={searchLabel}
              value={query}
              onChange={setQuery}
              style={look.search}
            />
          )}
        </>
      }
      ListEmptyComponent={items.length > 0 ? <NoMatch /> : empty}
      renderItem={({item, index}) => (
        <View testID="row" style={[look.row, index % 2 === 0 && look.stripe]}>
          <Row item={item} />
        </View>
      )}
    />
  );
};

const useLook = themedLook(colors => ({
  list: {flexGrow: 1},
  search: {marginVertical: 8, marginHorizontal: GUTTER},
  row: {gap: 4, paddingVertical: 8, paddingHorizontal: GUTTER},
  stripe: {backgroundColor: colors.stripe},
}));
