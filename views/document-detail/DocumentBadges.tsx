import {BadgeRow} from '../../components/BadgeRow';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {amountText} from '../../media/fields/units';
import type {Report} from '../../media/model/report';
import type {Words} from '../../media/phrase';

interface Props {
  report: Report;
  facts: (Words | undefined)[];
}

/** The facts that are known, and then the file's size. */
export const DocumentBadges = ({report: {item}, facts}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const size =
    item.sizeBytes === undefined
      ? undefined
      : amountText(item.sizeBytes, 'bytes', notation);
  const badges = [...facts, size].flatMap(words =>
    words ? [{label: t(words), value: t(words)}] : [],
  );
  return <BadgeRow badges={badges} />;
};
