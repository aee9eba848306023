import {DetailLayout} from '../../components/DetailLayout';
import {FieldTable} from '../../components/FieldTable';
import type {ItemProps} from '../../components/ItemScreen';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {StateView} from '../../components/StateView';
import {useTranslate} from '../../helpers/useTranslate';
import {DocumentBadges} from '../document-detail/DocumentBadges';
import {DocumentScreen} from '../document-detail/DocumentScreen';
import {messages} from './messages';
import {PageOutline} from './PageOutline';

export const PdfDetail = ({item, report}: ItemProps) => {
  const t = useTranslate();
  const pdf = report.pdf!;
  const usualSize = pdf.pageSizes?.[0];
  const picture = usualSize ? (
    <PageOutline size={usualSize} />
  ) : (
    <StateView icon="file-pdf" title={t(messages.unknownSize())} />
  );
  return (
    <DocumentScreen item={item} report={report}>
      <DetailLayout picture={picture} tools={[]}>
        <Page fullWidth>
          {pdf.needsPassword && (
            <Notice tone="caution" text={t(messages.needsPassword())} />
          )}
          {pdf.warnings?.map(t).map(text => (
            <Notice key={text} tone="caution" text={text} />
          ))}
          <DocumentBadges report={report} />
          <FieldTable group="pdf" report={report} />
        </Page>
      </DetailLayout>
    </DocumentScreen>
  );
};
