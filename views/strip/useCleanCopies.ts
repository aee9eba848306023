import {useCallback, useState} from 'react';
import {useOpened, type Keep} from '../../helpers/useOpened';
import {reasonOf} from '../../media/failure';
import {forEachInOrder} from '../../media/inOrder';
import {stopIfCancelled, type JobOptions} from '../../media/job';
import type {MediaItem} from '../../media/model/item';
import type {Words} from '../../media/phrase';
import type {StripResult} from '../../media/strip/stripPhoto';
import {useServices} from '../../services/context';
import type {Services} from '../../services/Services';

/** Turning a photo takes several times its decoded size in memory. */
const AT_ONCE = 2;

export interface CleanCopy extends StripResult {
  uri: string;
}

export interface Outcome {
  item: MediaItem;
  copy?: CleanCopy;
  refusal?: Words;
}

const stripItem = async (
  {core, files, appFiles}: Services,
  item: MediaItem,
  keep: Keep,
  options: JobOptions,
) => {
  const {stripPhoto} = await import('../../media/strip/stripPhoto');
  const source = await files.reach(item);
  const uri = await appFiles.reserve('cache', 'draft');
  const discard = () => appFiles.discard(uri);
  const result = await stripPhoto(core, source, {uri, discard}, options);
  // What stays behind in the cache does no harm, and goes with Clear cache.
  keep({close: () => discard().catch(() => {})});
  return {...result, uri};
};

/** Makes and proves a copy of each item. The copies last as long as the screen. */
export const useCleanCopies = (items: MediaItem[]) => {
  const services = useServices();
  const [doneCount, setDoneCount] = useState(0);
  const {value} = useOpened(
    useCallback(
      async (keep: Keep, options: JobOptions) => {
        const outcomes: Outcome[] = [];
        await forEachInOrder(
          items,
          AT_ONCE,
          item =>
            stripItem(services, item, keep, options).then(
              (copy): Outcome => ({item, copy}),
              error => ({item, refusal: reasonOf(error)}),
            ),
          outcome => {
            stopIfCancelled(options);
            setDoneCount(outcomes.push(outcome));
          },
        );
        return outcomes;
      },
      [items, services],
    ),
  );
  return {outcomes: value, progress: doneCount / items.length};
};
