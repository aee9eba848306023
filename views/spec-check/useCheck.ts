import {useEffect, useEffectEvent, useState} from 'react';
import {useJob} from '../../helpers/useJob';
import {streamsOf} from '../../media/inspect/mainStream';
import type {MediaItem} from '../../media/model/item';
import type {Report} from '../../media/model/report';
import {checkItem} from '../../store/checkItem';
import {selectCheck, whatChanged} from '../../store/checks';
import {useStoreDispatch, useStored} from '../../store/hooks';
import {selectSpec} from '../../store/specs';

export interface CheckSubject {
  item: MediaItem;
  report: Report;
  specId: string;
}

/** A file's kept result against a spec. With none yet, it runs the check. */
export const useCheck = ({item, report, specId}: CheckSubject) => {
  const dispatch = useStoreDispatch();
  const spec = useStored(state => selectSpec(state, specId));
  const kept = useStored(state => selectCheck(state, item.id, specId));
  const job = useJob();
  const [chosenTracks, setChosenTracks] = useState(() =>
    // The file may have lost tracks since they were chosen.
    kept?.audioTracks?.filter(
      track => track <= streamsOf(report.info, 'audio').length,
    ),
  );

  const run = (audioTracks = chosenTracks) => {
    setChosenTracks(audioTracks);
    if (spec) {
      job.start(options =>
        dispatch(checkItem(item, {spec, audioTracks}, options)),
      );
    }
  };
  const runIfNew = useEffectEvent(() => (kept ? undefined : run()));
  useEffect(() => runIfNew(), []);

  return {
    spec,
    job,
    run,
    chosenTracks,
    result: job.isRunning ? undefined : kept?.result,
    changed: kept && whatChanged(kept, item, spec),
  };
};
