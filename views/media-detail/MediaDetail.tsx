import {DetailLayout} from '../../components/DetailLayout';
import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {MediaTabs} from './MediaTabs';
import {messages} from './messages';
import {MediaBadges} from './metadata/MediaBadges';

export const MediaDetail = (file: ItemProps) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const {item, report} = file;
  const itemId = item.id;
  const compare = {
    icon: 'diff',
    label: t(messages.compareWith()),
    onPress: () => navigator.push('Compare', {itemIdA: itemId}),
  } as const;
  return (
    <Screen
      title={item.displayName}
      actions={report.item.kind === 'video' ? [compare] : []}>
      <DetailLayout
        picture={null}
        tools={[
          {
            icon: 'fund',
            label: t(messages.scopes()),
            pro: 'scopes',
            onPress: () => navigator.push('Player', {itemId, showScopes: true}),
          },
          {
            icon: 'file-done',
            label: t(messages.checkSpec()),
            pro: 'checks',
            onPress: () => navigator.push('SpecCheck', {itemId}),
          },
          {
            icon: 'export',
            label: t(messages.export()),
            pro: 'exports',
            onPress: () => navigator.showSheet('Export', {itemId, report}),
          },
        ]}>
        <MediaBadges report={report} />
        <MediaTabs
          {...file}
          onJump={timeMs => navigator.push('Player', {itemId, timeMs})}
        />
      </DetailLayout>
    </Screen>
  );
};
