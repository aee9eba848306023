import {useCallback, useMemo, useState} from 'react';
import {FieldTable} from '../../components/FieldTable';
import type {ItemProps} from '../../components/ItemScreen';
import {Notice} from '../../components/Notice';
import {StateView} from '../../components/StateView';
import {linesOfTags} from '../../components/TableList';
import {ValueTable} from '../../components/ValueTable';
import {useTranslate} from '../../helpers/useTranslate';
import {pagesOf} from '../../media/archive/pages';
import type {ArchiveEntry} from '../../media/model/documents';
import {useNavigator} from '../../services/context';
import {isComic} from '../document-detail/documentFacts';
import {DocumentPanes, type Pane} from '../document-detail/DocumentPanes';
import {DocumentScreen} from '../document-detail/DocumentScreen';
import {EncodingSelect} from '../document-detail/EncodingSelect';
import {SearchableList} from '../document-detail/SearchableList';
import {useReportIn} from '../document-detail/useReportIn';
import {EntryRow} from './EntryRow';
import {messages} from './messages';
import {PageGrid} from './PageGrid';

const nameOf = ({name}: ArchiveEntry) => name;

export const ArchiveDetail = (props: ItemProps) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const [chosen, choose] = useState<string>();
  const {report, failure} = useReportIn(chosen, props);
  const {item, uri} = props;
  const {entries, comicInfo, legacyNames, warnings = []} = report.archive!;
  const pages = useMemo(() => pagesOf(entries), [entries]);
  const openPage = useCallback(
    (page: number) =>
      navigator.push('ComicPage', {
        itemId: item.id,
        page,
        nameEncoding: chosen,
      }),
    [chosen, item.id, navigator],
  );

  const isLocked = entries.some(entry => entry.encrypted);
  const notices = (
    <>
      {[...(isLocked ? [messages.lockedNotice()] : []), ...warnings]
        .map(t)
        .map(text => (
          <Notice key={text} tone="caution" text={text} />
        ))}
    </>
  );
  const filePane: Pane = {
    key: 'files',
    label: t(messages.files()),
    count: entries.length,
    content: (
      <SearchableList
        searchLabel={t(messages.search())}
        items={entries}
        textOf={nameOf}
        Row={EntryRow}
        notices={notices}
        empty={
          <StateView
            icon="file-zip"
            title={t(messages.emptyTitle())}
            text={t(messages.emptyText())}
          />
        }
      />
    ),
  };
  const pagePane: Pane = {
    key: 'pages',
    label: t(messages.pages()),
    count: pages.length,
    content: (
      <PageGrid uri={uri} pages={pages} notices={notices} onOpen={openPage} />
    ),
  };
  const pagePanes = pages.length > 0 ? [pagePane] : [];

  return (
    <DocumentScreen item={item} report={report}>
      <DocumentPanes
        report={report}
        panes={
          isComic(report) ? [...pagePanes, filePane] : [filePane, ...pagePanes]
        }>
        <FieldTable group="archive" report={report} />
        {legacyNames && (
          <EncodingSelect value={chosen} onChange={choose} failure={failure} />
        )}
        <ValueTable title="ComicInfo" lines={linesOfTags(comicInfo)} />
      </DocumentPanes>
    </DocumentScreen>
  );
};
