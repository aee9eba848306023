import {useCallback, useState} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useTranslate} from '../../helpers/useTranslate';
import type {MediaItem} from '../../media/model/item';
import {useStoreDispatch, useStored} from '../../store/hooks';
import {removeItems} from '../../store/removeItems';
import {showToast} from '../../store/toast';
import {messages} from './messages';

/** Removes rows at once, but asks first when stills would go with them. */
export const useRemoval = () => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const stills = useStored(state => state.stills.records);
  const [question, setQuestion] = useState<{
    items: MediaItem[];
    count: number;
  }>();

  const removeNow = useCallback(
    (items: MediaItem[]) => {
      setQuestion(undefined);
      dispatch(removeItems(items));
      dispatch(showToast(messages.removed({count: items.length})));
    },
    [dispatch],
  );
  const remove = useCallback(
    (items: MediaItem[]) => {
      const ids = new Set(items.map(({id}) => id));
      const count = stills.filter(({itemId}) => ids.has(itemId)).length;
      return count > 0 ? setQuestion({items, count}) : removeNow(items);
    },
    [stills, removeNow],
  );

  return {
    remove,
    dialog: question && (
      <ConfirmDialog
        title={t(messages.removeTitle())}
        text={t(messages.removeStills({count: question.count}))}
        confirmLabel={t(messages.remove())}
        onConfirm={() => removeNow(question.items)}
        onCancel={() => setQuestion(undefined)}
      />
    ),
  };
};
