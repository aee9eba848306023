import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import type {BatchFile} from '../../media/batch/runBatch';
import type {JobOptions} from '../../media/job';
import type {FileLocation, MediaItem} from '../../media/model/item';
import {useServices} from '../../services/context';
import type {IncomingFile} from '../../services/Files';
import type {ScreenParams} from '../../services/Navigator';
import type {Services} from '../../services/Services';
import {useStored} from '../../store/hooks';
import {selectRecents} from '../../store/recents';

/** A file of the batch. It is obtained once, however often it is read. */
interface HeldFile extends BatchFile, IncomingFile {
  location?: FileLocation;
}

const hold = (incoming: IncomingFile, {core, files}: Services) => {
  const held: HeldFile = {
    ...incoming,
    id: nanoid(),
    obtain: async (options?: JobOptions) =>
      (held.location ??= await incoming.obtain(options)),
    open: async options =>
      core.open(await files.reach(await held.obtain(options))),
  };
  return held;
};

const incomingOf = (item: MediaItem): IncomingFile => ({
  displayName: item.displayName,
  sourceKind: item.sourceKind,
  sourceUrl: item.sourceUrl,
  obtain: async () => item,
});

/** The batch's files. Access to those that are not in recents ends with it. */
export const useBatchFiles = (params: ScreenParams['Batch']) => {
  const services = useServices();
  const recents = useStored(selectRecents);
  const [files, setFiles] = useState(() => {
    const ids = new Set(params.itemIds);
    const selected = recents.filter(({id}) => ids.has(id)).map(incomingOf);
    return [...selected, ...(params.files ?? [])].map(file =>
      hold(file, services),
    );
  });

  const release = () => {
    const kept = new Set(recents.map(item => item.localUri));
    return Promise.allSettled(
      files.map(
        ({location}) =>
          location &&
          !kept.has(location.localUri) &&
          services.files.forget(location),
      ),
    );
  };
  const onLeave = useEffectEvent(() => {
    release();
  });
  useEffect(() => () => onLeave(), []);

  return {
    files,
    add: (incoming: IncomingFile[]) => {
      const added = incoming.map(file => hold(file, services));
      setFiles(earlier => [...earlier, ...added]);
    },
    clear: () => {
      release();
      setFiles([]);
    },
  };
};
