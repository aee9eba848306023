import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {DropTarget} from '../../components/DropTarget';
import {SearchField} from '../../components/forms/SearchField';
import {messages as common} from '../../components/messages';
import {NoMatch} from '../../components/NoMatch';
import {Screen} from '../../components/Screen';
import {titles} from '../../components/titleMessages';
import {Toolbar, type Tool} from '../../components/Toolbar';
import {useFilePicker} from '../../components/useFilePicker';
import {matcherOf} from '../../helpers/search';
import {GUTTER} from '../../helpers/theme';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import type {MediaItem} from '../../media/model/item';
import {useNavigator} from '../../services/context';
import {useStoreDispatch, useStored} from '../../store/hooks';
import {itemOpened, selectRecents} from '../../store/recents';
import {ImportStatus} from './ImportStatus';
import {RecentRow} from './RecentRow';
import {SelectionTools} from './SelectionTools';
import {useImport} from './useImport';
import {useNow} from './useNow';
import {useRemoval} from './useRemoval';
import {useSelection} from './useSelection';
import {Welcome} from './Welcome';

export const Library = () => {
  const t = useTranslate();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const {hasTwoColumns} = useRoom();
  const now = useNow();
  const recents = useStored(selectRecents);
  const [query, setQuery] = useState('');
  const listed = useMemo(() => {
    const matches = matcherOf(query);
    return recents.filter(item => matches(item.displayName));
  }, [recents, query]);
  const {topBar, selection} = useSelection(recents, listed);
  const importing = useImport();
  const removal = useRemoval();
  const picker = useFilePicker(importing.receive);

  const open = useCallback(
    (item: MediaItem) => {
      dispatch(itemOpened({...item, lastOpenedAt: new Date().toISOString()}));
      navigator.push('Detail', {itemId: item.id});
    },
    [dispatch, navigator],
  );

  const tools: Tool[] = [
    {icon: 'folder-open', label: t(common.openFile()), onPress: picker.pick},
    {
      icon: 'link',
      label: t(titles.openUrl()),
      onPress: () => navigator.showSheet('OpenUrl', {}),
    },
    {
      icon: 'diff',
      label: t(titles.compare()),
      onPress: () => navigator.push('Compare', {}),
    },
  ];
  const buttons = tools.map((tool, index) => (
    <Button
      key={tool.label}
      {...tool}
      kind={index === 0 ? 'primary' : 'secondary'}
    />
  ));
  const hasRecents = recents.length > 0;

  return (
    <Screen {...topBar}>
      {hasRecents && (
        <ButtonRow style={[look.column, look.head]}>
          <SearchField
            label={t(common.searchRecents())}
            value={query}
            onChange={setQuery}
            style={look.search}
          />
          {hasTwoColumns && buttons}
        </ButtonRow>
      )}
      <FlatList
        data={listed}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={[look.column, look.list]}
        ListHeaderComponent={<ImportStatus {...importing} />}
        ListEmptyComponent={
          hasRecents ? <NoMatch /> : <Welcome>{buttons}</Welcome>
        }
        renderItem={({item}) => (
          <RecentRow
            item={item}
            now={now}
            isSelected={selection?.ids.has(item.id)}
            onPress={selection?.toggle ?? open}
            onRemove={removal.remove}
          />
        )}
      />
      {selection ? (
        <SelectionTools
          items={selection.items}
          onRemove={() => {
            removal.remove(selection.items);
            selection.end();
          }}
        />
      ) : (
        hasRecents && !hasTwoColumns && <Toolbar tools={tools} />
      )}
      {picker.dialog}
      {removal.dialog}
      <DropTarget />
    </Screen>
  );
};

const look = StyleSheet.create({
  column: {width: '100%', maxWidth: 960, alignSelf: 'center'},
  head: {padding: GUTTER, paddingBottom: 8},
  search: {flexGrow: 1, flexBasis: 200},
  list: {flexGrow: 1},
});
