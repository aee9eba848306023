import type {ItemProps} from '../../components/ItemScreen';
import {messages} from '../../components/messages';
import {titles} from '../../components/titleMessages';
import type {Tool} from '../../components/Toolbar';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';

/** The tools that the detail screens of several kinds of file share. */
export const useFileTools = ({
  item: {id},
  report,
}: Omit<ItemProps, 'uri'>): Record<'compare' | 'export', Tool> => {
  const t = useTranslate();
  const navigator = useNavigator();
  return {
    compare: {
      icon: 'diff',
      label: t(messages.compareWith()),
      onPress: () => navigator.push('Compare', {itemIdA: id}),
    },
    export: {
      icon: 'export',
      label: t(titles.export()),
      pro: 'exports',
      onPress: () => navigator.showSheet('Export', {itemId: id, report}),
    },
  };
};
