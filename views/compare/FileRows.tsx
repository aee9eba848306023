import {JobProgress} from '../../components/JobProgress';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';
import {SIDES} from './sides';
import type {ChosenFiles} from './useChosenFiles';

/** A row for each of A and B, which chooses or changes it. */
export const FileRows = ({
  chosen: {names, choose, job},
}: {
  chosen: ChosenFiles;
}) => {
  const t = useTranslate();
  return (
    <>
      {SIDES.map(key => {
        const [side, name] = [messages[key](), names[key]];
        return (
          <ListRow
            key={key}
            icon={name ? 'file' : 'file-add'}
            label={t(
              name
                ? messages.ofSide({side, text: name})
                : messages.choose({side}),
            )}
            detail={t(name ? messages.change() : messages.chooseDetail())}
            onPress={() => choose(key)}
          />
        );
      })}
      {job.isRunning && (
        <JobProgress
          label={t(messages.importing())}
          progress={job.progress}
          onCancel={job.cancel}
        />
      )}
      {job.failure !== undefined && (
        <Notice tone="fail" text={t(job.failure)} />
      )}
    </>
  );
};
