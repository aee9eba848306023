import {BadgeRow} from '../../../components/BadgeRow';
import {useNotation} from '../../../helpers/useNotation';
import {useTranslate} from '../../../helpers/useTranslate';
import {badgesOf} from '../../../media/fields/badges';
import type {Report} from '../../../media/model/report';

export const MediaBadges = ({report}: {report: Report}) => {
  const t = useTranslate();
  const notation = useNotation();
  return (
    <BadgeRow
      badges={badgesOf(report, notation).map(({label, text, pro}) => ({
        label: t(label),
        value: t(text),
        pro: pro ? 'advancedFields' : undefined,
      }))}
    />
  );
};
