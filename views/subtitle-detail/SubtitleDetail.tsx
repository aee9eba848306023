import {useMemo, useState} from 'react';
import {FieldTable} from '../../components/FieldTable';
import type {ItemProps} from '../../components/ItemScreen';
import {Notice} from '../../components/Notice';
import {StateView} from '../../components/StateView';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {clockText} from '../../media/fields/units';
import {DocumentPanes} from '../document-detail/DocumentPanes';
import {DocumentScreen} from '../document-detail/DocumentScreen';
import {EncodingSelect} from '../document-detail/EncodingSelect';
import {SearchableList} from '../document-detail/SearchableList';
import {useReportIn} from '../document-detail/useReportIn';
import {CueRow, type CueItem} from './CueRow';
import {messages} from './messages';

const textOf = (item: CueItem) =>
  'reason' in item
    ? String(item.reason)
    : `${item.text} ${clockText(item.startMs)}`;

export const SubtitleDetail = (props: ItemProps) => {
  const t = useTranslate();
  const notation = useNotation();
  const [chosen, choose] = useState<string>();
  const {report, failure} = useReportIn(chosen, props);
  const {cues, faults} = report.subtitle!;
  const [numbered, problems] = useMemo(() => {
    const all = cues.map((cue, index) => ({
      ...cue,
      number: cue.number ?? index + 1,
    }));
    return [all, [...faults, ...all.filter(cue => cue.flags)]];
  }, [cues, faults]);

  const skipped = {
    count: faults.length,
    number: notation.number(faults.length),
  };
  const cueList = (
    <SearchableList
      searchLabel={t(messages.searchCues())}
      items={numbered}
      textOf={textOf}
      Row={CueRow}
      notices={
        faults.length > 0 && (
          <Notice tone="caution" text={t(messages.skipped(skipped))} />
        )
      }
      empty={
        <StateView
          icon="message"
          title={t(messages.noCuesTitle())}
          text={t(messages.noCuesText())}
        />
      }
    />
  );
  const problemList = (
    <SearchableList
      searchLabel={t(messages.searchProblems())}
      items={problems}
      textOf={textOf}
      Row={CueRow}
      empty={
        <StateView
          icon="check-circle"
          color="pass"
          title={t(messages.noProblemsTitle())}
          text={t(messages.noProblemsText())}
        />
      }
    />
  );

  return (
    <DocumentScreen item={props.item} report={report}>
      <DocumentPanes
        report={report}
        panes={[
          {
            key: 'cues',
            label: t(messages.cues()),
            count: cues.length,
            content: cueList,
          },
          {
            key: 'problems',
            label: t(messages.problems()),
            count: problems.length,
            content: problemList,
          },
        ]}>
        <FieldTable group="subtitle" report={report} />
        <EncodingSelect value={chosen} onChange={choose} failure={failure} />
      </DocumentPanes>
    </DocumentScreen>
  );
};
