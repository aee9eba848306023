import type {ReactElement} from 'react';
import {SectionList} from 'react-native';
import {Heading} from './Heading';
import {ValueRow, type ValueLine} from './ValueRow';

export interface Table {
  title?: string;
  data: ValueLine[];
}

export const linesOfTags = (tags: Record<string, string> = {}) =>
  Object.entries(tags).map(([label, value]): ValueLine => ({label, value}));

/** Draws only the rows in view, since a file can have hundreds of streams. */
export const TableList = ({
  tables,
  header,
}: {
  tables: Table[];
  header?: ReactElement;
}) => (
  <SectionList<ValueLine, Table>
    sections={tables.filter(({data}) => data.length > 0)}
    ListHeaderComponent={header}
    initialNumToRender={30}
    keyboardShouldPersistTaps="handled"
    windowSize={7}
    stickySectionHeadersEnabled={false}
    renderSectionHeader={({section: {title}}) =>
      title ? <Heading title={title} /> : null
    }
    renderItem={({item, index}) => <ValueRow {...item} index={index} />}
  />
);
