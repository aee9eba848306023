import {useMemo, useState} from 'react';
import {useIncomingFiles} from '../../helpers/useIncomingFiles';
import {useIsInFront} from '../../helpers/useIsInFront';
import {useItem} from '../../helpers/useItem';
import {useJob} from '../../helpers/useJob';
import {useTranslate} from '../../helpers/useTranslate';
import {messages as engine} from '../../media/compare/messages';
import {refusalOf} from '../../media/compare/Side';
import {Failure, reasonOf} from '../../media/failure';
import type {IncomingFile} from '../../services/Files';
import type {ScreenParams} from '../../services/Navigator';
import {useStoreDispatch} from '../../store/hooks';
import {importFile} from '../../store/importFile';
import {messages} from './messages';
import {RecentsDialog} from './RecentsDialog';
import {otherSide, type Files, type Side} from './sides';

const useSide = (itemId: string | undefined) => {
  const {item, report, uri, failure} = useItem(itemId);
  const file = useMemo(
    () => (item && report && uri ? {item, report, uri} : undefined),
    [item, report, uri],
  );
  const name = item?.displayName;
  const refusal =
    failure === undefined
      ? report && refusalOf(report)
      : engine.unreadable({name: name ?? '', reason: failure});
  return {name, file, refusal};
};

/** A and B as they are chosen and read. Render `dialog`. */
export const useChosenFiles = ({itemIdA, itemIdB}: ScreenParams['Compare']) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const job = useJob();
  const [ids, setIds] = useState({a: itemIdA, b: itemIdB});
  const [choosing, choose] = useState<Side>();
  const a = useSide(ids.a);
  const b = useSide(ids.b);

  const setSide = (side: Side, id: string) =>
    setIds(known => ({...known, [side]: id}));
  const bringIn = (first: Side, incoming: IncomingFile[]) => {
    choose(undefined);
    job.start(async options => {
      for (const [place, file] of incoming.slice(0, 2).entries()) {
        const {id} = await dispatch(importFile(file, options)).catch(error => {
          const values = {name: file.displayName, reason: reasonOf(error)};
          throw new Failure(engine.unreadable(values));
        });
        setSide(place === 0 ? first : otherSide(first), id);
      }
    });
  };

  const refusal =
    a.refusal ??
    b.refusal ??
    (a.file && b.file && refusalOf(a.file.report, b.file.report));
  const files: Files | undefined =
    a.file && b.file && !refusal ? {a: a.file, b: b.file} : undefined;
  const hasA = ids.a !== undefined && !a.refusal;
  useIncomingFiles(
    incoming => bringIn(hasA && incoming.length === 1 ? 'b' : 'a', incoming),
    useIsInFront() && !files,
  );

  return {
    files,
    names: {a: a.name, b: b.name},
    refusal,
    job,
    choose: (side: Side) => choose(side),
    swap: () => setIds({a: ids.b, b: ids.a}),
    dialog: choosing && (
      <RecentsDialog
        title={t(messages.choose({side: messages[choosing]()}))}
        onRecent={id => {
          job.cancel();
          setSide(choosing, id);
          choose(undefined);
        }}
        onPicked={incoming => bringIn(choosing, incoming)}
        onClose={() => choose(undefined)}
      />
    ),
  };
};

export type ChosenFiles = ReturnType<typeof useChosenFiles>;
