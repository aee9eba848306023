import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {specSize} from '../../components/delivery/specSize';
import {Heading} from '../../components/Heading';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {PRESETS} from '../../media/delivery/presets';
import {useStored} from '../../store/hooks';
import {selectSpecs} from '../../store/specs';
import {messages} from './messages';

interface Props {
  onOpen(spec: Spec): void;
  renderButton?(spec: Spec): ReactNode;
}

/** The saved specs, and then the presets. */
export const SpecList = ({onOpen, renderButton}: Props) => {
  const t = useTranslate();
  const saved = useStored(selectSpecs);
  const rowOf = (spec: Spec) => (
    <ListRow
      key={spec.id}
      icon="file-done"
      label={spec.name}
      detail={t(specSize(spec))}
      onPress={() => onOpen(spec)}>
      {renderButton?.(spec)}
    </ListRow>
  );
  return (
    <>
      <Heading title={t(messages.saved())} />
      {saved.map(rowOf)}
      {saved.length === 0 && (
        <Text variant="small" color="muted" style={look.empty}>
          {t(messages.empty())}
        </Text>
      )}
      <Heading title={t(messages.presets())} />
      {PRESETS.map(rowOf)}
    </>
  );
};

const look = StyleSheet.create({empty: {paddingHorizontal: GUTTER}});
