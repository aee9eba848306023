import {titles} from '../../components/titleMessages';
import {Toolbar} from '../../components/Toolbar';
import {useTranslate} from '../../helpers/useTranslate';
import type {MediaItem} from '../../media/model/item';
import {useNavigator} from '../../services/context';
import {messages} from './messages';

interface Props {
  items: MediaItem[];
  onRemove(): void;
}

export const SelectionTools = ({items, onRemove}: Props) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const itemIds = items.map(({id}) => id);
  const mayHavePhoto = items.some(({kind = 'image'}) => kind === 'image');
  return (
    <Toolbar
      tools={[
        {
          icon: 'table',
          label: t(titles.batch()),
          pro: 'batch',
          disabled: items.length === 0,
          onPress: () => navigator.push('Batch', {itemIds}),
        },
        {
          icon: 'eye-invisible',
          label: t(titles.strip()),
          disabled: !mayHavePhoto,
          onPress: () => navigator.push('Strip', {itemIds}),
        },
        {
          icon: 'diff',
          label: t(titles.compare()),
          disabled: items.length !== 2,
          onPress: () =>
            navigator.push('Compare', {
              itemIdA: itemIds[0],
              itemIdB: itemIds[1],
            }),
        },
        {
          icon: 'minus-circle',
          label: t(messages.remove()),
          disabled: items.length === 0,
          onPress: onRemove,
        },
      ]}
    />
  );
};
