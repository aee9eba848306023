import {useState} from 'react';
import {Button} from '../../components/Button';
import {ExportDialog} from '../../components/export/ExportDialog';
import {JobProgress} from '../../components/JobProgress';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {StateView} from '../../components/StateView';
import {titles} from '../../components/titleMessages';
import {Toolbar} from '../../components/Toolbar';
import {useTranslate} from '../../helpers/useTranslate';
import {measurementsFor} from '../../media/delivery/checkFile';
import type {CheckResult} from '../../media/delivery/CheckResult';
import {isPreset} from '../../media/delivery/presets';
import {RESULT_WRITERS} from '../../media/delivery/resultWriters';
import {dataFormats} from '../../media/export/ExportFormat';
import {splitExtension} from '../../media/fileName';
import {writeAll} from '../../media/report/Writer';
import {useNavigator} from '../../services/context';
import {SpecNotes} from '../specs/SpecNotes';
import {messages} from './messages';
import {ProgrammeRow} from './ProgrammeRow';
import {ResultTable} from './ResultTable';
import {useCheck, type CheckSubject} from './useCheck';
import {Verdict} from './Verdict';

const formatsOf = (result: CheckResult) =>
  dataFormats(
    `${splitExtension(result.item.displayName).stem} - ${result.specName}`,
    format => writeAll(RESULT_WRITERS[format], [result]),
  );

export const CheckScreen = (subject: CheckSubject) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const {spec, result, changed, job, run, chosenTracks} = useCheck(subject);
  const [isExporting, setExporting] = useState(false);
  const {report, specId} = subject;
  const isMeasuring = spec && measurementsFor(spec).length > 0;

  return (
    <Screen title={spec?.name ?? result?.specName ?? t(messages.title())}>
      <Page>
        {job.failure !== undefined && (
          <Notice tone="fail" text={t(job.failure)} />
        )}
        {result && changed && (
          <Notice tone="caution" text={t(messages[changed]())} />
        )}
        {job.isRunning && (
          <JobProgress
            label={t(isMeasuring ? messages.measuring() : messages.checking())}
            progress={job.progress}
            onCancel={job.cancel}
          />
        )}
        {result && <Verdict result={result} />}
        {spec && (
          <ProgrammeRow
            spec={spec}
            report={report}
            tracks={chosenTracks}
            onChange={run}
          />
        )}
        {result && <ResultTable result={result} />}
        {!result && !job.isRunning && (
          <StateView
            icon="file-done"
            title={t(spec ? messages.idleTitle() : messages.goneTitle())}
            text={t(spec ? messages.idleText() : messages.goneText())}>
            {spec && (
              <Button
                kind="primary"
                label={t(messages.check())}
                onPress={run}
              />
            )}
          </StateView>
        )}
        {spec && <SpecNotes spec={spec} />}
      </Page>
      <Toolbar
        tools={[
          {
            icon: 'reload',
            label: t(messages.checkAgain()),
            disabled: !spec || !result,
            onPress: run,
          },
          {
            icon: isPreset(specId) ? 'profile' : 'edit',
            label: t(isPreset(specId) ? messages.view() : messages.edit()),
            disabled: !spec,
            onPress: () => navigator.push('SpecEditor', {specId}),
          },
          {
            icon: 'export',
            label: t(titles.export()),
            pro: 'exports',
            // Whoever receives it could not see that the file has changed.
            disabled: !result || changed === 'fileChanged',
            onPress: () => setExporting(true),
          },
        ]}
      />
      {isExporting && result && (
        <ExportDialog
          title={t(messages.exportTitle())}
          formats={formatsOf(result)}
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
};
