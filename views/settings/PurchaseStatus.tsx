import {Button} from '../../components/Button';
import {useGate} from '../../helpers/useGate';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {selectEntitlement} from '../../store/entitlement';
import {useStored} from '../../store/hooks';
import {messages} from './messages';
import {StatusLine} from './StatusLine';

export const PurchaseStatus = () => {
  const t = useTranslate();
  const notation = useNotation();
  const entitlement = useStored(selectEntitlement);
  const {openUpgrade} = useGate(undefined);
  if (!entitlement?.pro) {
    return (
      <StatusLine
        icon="lock"
        title={t(messages.free())}
        text={t(messages.freeText())}>
        <Button label={t(messages.upgrade())} onPress={openUpgrade} />
      </StatusLine>
    );
  }
  const {source, verifiedAt} = entitlement;
  const verified = verifiedAt
    ? [messages.verified({date: notation.date(verifiedAt)})]
    : [];
  return (
    <StatusLine
      icon="check-circle"
      color="pass"
      title={t(messages.pro())}
      text={[messages.source({source}), ...verified].map(t).join(' ')}
    />
  );
};
