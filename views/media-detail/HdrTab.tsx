import {FieldTable} from '../../components/FieldTable';
import type {ItemProps} from '../../components/ItemScreen';
import {Page} from '../../components/Page';

export const HdrTab = ({report}: ItemProps) => (
  <Page fullWidth>
    <FieldTable
      group="hdr"
      report={report}
      stream={report.info?.streams.find(({type}) => type === 'video')}
    />
  </Page>
);
