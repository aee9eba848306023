import {BadgeRow} from '../../components/BadgeRow';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {amountText} from '../../media/fields/units';
import type {Report} from '../../media/model/report';
import {documentFactsOf} from './documentFacts';

export const DocumentBadges = ({report}: {report: Report}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {sizeBytes} = report.item;
  const facts = [
    ...documentFactsOf(report, notation).map(t),
    ...(sizeBytes ? [amountText(sizeBytes, 'bytes', notation)] : []),
  ];
  return <BadgeRow badges={facts.map(value => ({label: value, value}))} />;
};
