import {useCallback, useState} from 'react';
import {JobProgress} from '../../components/JobProgress';
import {NoMatch} from '../../components/NoMatch';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {matcherOf} from '../../helpers/search';
import {useLoaded} from '../../helpers/useLoaded';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {findLines} from '../../media/documents/textLines';
import type {JobOptions} from '../../media/job';
import {useServices} from '../../services/context';
import {LinesView} from './LinesView';
import {messages} from './messages';

/** A search reads the whole file, so it waits for a pause in the typing. */
const PAUSE_MS = 250;

interface Props {
  uri: string;
  encoding: string;
  query: string;
  onCancel(): void;
}

export const FoundLines = ({uri, encoding, query, onCancel}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const {core} = useServices();
  const [progress, onProgress] = useState(0);
  const {value: found, failure} = useLoaded(
    useCallback(
      async (options: JobOptions) => {
        await new Promise<void>(resolve => setTimeout(resolve, PAUSE_MS));
        return withOpenFile(core.open(uri), file =>
          findLines(file, encoding, matcherOf(query), {...options, onProgress}),
        );
      },
      [core, encoding, query, uri],
    ),
  );
  if (failure !== undefined) {
    return <Notice tone="fail" text={t(failure)} />;
  }
  if (!found) {
    return (
      <JobProgress
        label={t(messages.searching())}
        progress={progress}
        onCancel={onCancel}
      />
    );
  }
  if (found.lines.length === 0) {
    return (
      <Page>
        <NoMatch />
      </Page>
    );
  }
  const count = found.lines.length;
  const summary = found.hasMore ? messages.foundMore : messages.found;
  return (
    <>
      <Notice text={t(summary({count, number: notation.number(count)}))} />
      <LinesView lines={found.lines} />
    </>
  );
};
