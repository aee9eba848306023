import {useCallback} from 'react';
import type {ItemProps} from '../../components/ItemScreen';
import {useLoaded} from '../../helpers/useLoaded';
import {withOpenFile} from '../../media/core/Core';
import {readAgainIn} from '../../media/documents/readAgainIn';
import type {JobOptions} from '../../media/job';
import {useServices} from '../../services/context';

/** The report in a chosen encoding. Until that is read, it is the first one. */
export const useReportIn = (
  encoding: string | undefined,
  {report, uri}: ItemProps,
) => {
  const {core} = useServices();
  const {value, failure} = useLoaded(
    useCallback(
      async (options: JobOptions) =>
        encoding === undefined
          ? report
          : withOpenFile(core.open(uri), file =>
              readAgainIn(file, report, {...options, encoding}),
            ),
      [core, encoding, report, uri],
    ),
  );
  return {report: value ?? report, failure};
};
