import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {SearchField} from '../../components/forms/SearchField';
import {NoMatch} from '../../components/NoMatch';
import {Page} from '../../components/Page';
import {StatePage} from '../../components/StatePage';
import {TableList} from '../../components/TableList';
import {matcherOf} from '../../helpers/search';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {ImageMeta} from '../../media/model/image';
import {messages} from './messages';
import {tagTablesOf} from './tagTables';

export const TagsTab = ({image}: {image: ImageMeta}) => {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const all = useMemo(() => tagTablesOf(image), [image]);
  const matches = matcherOf(query);
  const tables = all.map(table => {
    const title = t(table.title);
    return {
      title,
      data: table.data.filter(({label, value}) =>
        matches(`${title} ${label} ${value}`),
      ),
    };
  });
  if (all.every(({data}) => data.length === 0)) {
    return (
      <StatePage
        icon="tags"
        title={t(messages.noTags())}
        text={t(image.warnings?.[0] ?? messages.noTagsText())}
      />
    );
  }
  return (
    <>
      <SearchField
        label={t(messages.search())}
        value={query}
        onChange={setQuery}
        style={look.search}
      />
      {tables.some(({data}) => data.length > 0) ? (
        <TableList tables={tables} />
      ) : (
        <Page>
          <NoMatch />
        </Page>
      )}
    </>
  );
};

const look = StyleSheet.create({
  search: {marginTop: 8, marginHorizontal: GUTTER},
});
