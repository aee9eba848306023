import {useCallback, useEffect, useState} from 'react';
import {titles} from '../../components/titleMessages';
import type {TopBarProps} from '../../components/TopBar';
import {useTranslate} from '../../helpers/useTranslate';
import type {MediaItem} from '../../media/model/item';
import {useNavigator} from '../../services/context';
import {messages} from './messages';

/** Choosing several of the listed files, and the top bar that goes with it. */
export const useSelection = (recents: MediaItem[], listed: MediaItem[]) => {
  const t = useTranslate();
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const navigator = useNavigator();
  const isSelecting = ids !== undefined && recents.length > 0;
  useEffect(
    () =>
      isSelecting
        ? navigator.interceptBack(() => setIds(undefined))
        : undefined,
    [isSelecting, navigator],
  );
  const toggle = useCallback(
    ({id}: MediaItem) =>
      setIds(earlier => {
        const next = new Set(earlier);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );

  if (!isSelecting) {
    const select = {
      label: t(messages.select()),
      onPress: () => setIds(new Set()),
    };
    const topBar: TopBarProps = {
      title: t(titles.library()),
      actions: recents.length > 0 ? [select] : [],
    };
    return {topBar};
  }

  const items = recents.filter(({id}) => ids.has(id));
  const hasAll = listed.every(({id}) => ids.has(id));
  const end = () => setIds(undefined);
  const topBar: TopBarProps = {
    title: t(messages.selected({count: items.length})),
    leading: {icon: 'close', label: t(messages.endSelection()), onPress: end},
    actions: [
      {
        label: t(hasAll ? messages.selectNone() : messages.selectAll()),
        onPress: () => setIds(new Set(hasAll ? [] : listed.map(({id}) => id))),
      },
    ],
  };
  return {topBar, selection: {ids, items, toggle, end}};
};
