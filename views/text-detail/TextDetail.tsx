import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {FieldTable} from '../../components/FieldTable';
import {SearchField} from '../../components/forms/SearchField';
import type {ItemProps} from '../../components/ItemScreen';
import {Notice} from '../../components/Notice';
import {GUTTER} from '../../helpers/theme';
import {useLoaded} from '../../helpers/useLoaded';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {countLines} from '../../media/documents/countLines';
import {partCountOf} from '../../media/documents/textParts';
import type {JobOptions} from '../../media/job';
import {useServices} from '../../services/context';
import {DocumentPanes} from '../document-detail/DocumentPanes';
import {DocumentScreen} from '../document-detail/DocumentScreen';
import {EncodingSelect} from '../document-detail/EncodingSelect';
import {useReportIn} from '../document-detail/useReportIn';
import {FoundLines} from './FoundLines';
import {messages} from './messages';
import {TextParts} from './TextParts';

export const TextDetail = (props: ItemProps) => {
  const t = useTranslate();
  const {core} = useServices();
  const [chosen, choose] = useState<string>();
  const [query, setQuery] = useState('');
  const [part, setPart] = useState(0);
  const read = useReportIn(chosen, props);
  const {uri} = props;
  const {encoding} = read.report.text!;
  const counted = useLoaded(
    useCallback(
      (options: JobOptions) =>
        withOpenFile(core.open(uri), file =>
          countLines(file, encoding, options),
        ),
      [core, encoding, uri],
    ),
  );
  const text = {...read.report.text!, ...counted.value?.facts};
  const report = {...read.report, text};

  const content = (
    <>
      <SearchField
        label={t(messages.search())}
        value={query}
        onChange={setQuery}
        style={look.search}
      />
      {query.trim() ? (
        <FoundLines
          key={query.trim()}
          uri={uri}
          encoding={encoding}
          query={query.trim()}
          onCancel={() => setQuery('')}
        />
      ) : (
        <TextParts
          uri={uri}
          encoding={encoding}
          index={part}
          count={partCountOf(report.item.sizeBytes ?? 0)}
          onChange={setPart}
          firstLines={counted.value?.firstLines}
        />
      )}
    </>
  );

  return (
    <DocumentScreen item={props.item} report={report}>
      <DocumentPanes
        report={report}
        panes={[{key: 'contents', label: t(messages.contents()), content}]}>
        <FieldTable group="text" report={report} />
        {text.lineCount === undefined && (
          <Notice
            tone={counted.isLoading ? 'info' : 'fail'}
            text={t(counted.failure ?? messages.counting())}
          />
        )}
        <EncodingSelect
          value={chosen}
          onChange={choose}
          failure={read.failure}
        />
      </DocumentPanes>
    </DocumentScreen>
  );
};

const look = StyleSheet.create({
  search: {marginVertical: 8, marginHorizontal: GUTTER},
});
