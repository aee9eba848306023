import {DetailLayout} from '../../components/DetailLayout';
import type {ItemProps} from '../../components/ItemScreen';
import {messages as scopeMessages} from '../../components/scopes/messages';
import {Screen} from '../../components/Screen';
import type {Tool} from '../../components/Toolbar';
import {useTranslate} from '../../helpers/useTranslate';
import type {MediaInfo} from '../../media/model/mediaInfo';
import {useNavigator} from '../../services/context';
import {useFileTools} from '../detail/useFileTools';
import {InlinePlayer} from '../player/InlinePlayer';
import {playerParamsOf, useClip} from '../player/useClip';
import {useCapture} from '../still/useCapture';
import {MediaTabs} from './MediaTabs';
import {messages} from './messages';
import {MediaBadges} from './metadata/MediaBadges';

const ClipDetail = ({info, ...file}: ItemProps & {info: MediaInfo}) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const {item, report} = file;
  const itemId = item.id;
  const clip = useClip({...file, info});
  const capture = useCapture(clip);
  const scopes: Tool = {
    icon: 'fund',
    label: t(scopeMessages.scopes()),
    pro: 'scopes',
    disabled: clip.failure !== undefined,
    onPress: () =>
      navigator.push('Player', {...playerParamsOf(clip), showScopes: true}),
  };
  const tools = useFileTools(file);
  return (
    <Screen
      title={item.displayName}
      actions={report.item.kind === 'video' ? [tools.compare] : []}>
      <DetailLayout
        picture={<InlinePlayer clip={clip} />}
        aspect={clip.facts?.displayAspect}
        badges={<MediaBadges report={report} />}
        tools={[
          ...(clip.stream ? [scopes, capture.tool] : []),
          {
            icon: 'file-done',
            label: t(messages.checkSpec()),
            pro: 'checks',
            onPress: () => navigator.push('SpecCheck', {itemId}),
          },
          tools.export,
        ]}>
        <MediaTabs {...file} clip={clip} />
        {capture.status}
      </DetailLayout>
    </Screen>
  );
};

export const MediaDetail = (file: ItemProps) =>
  file.report.info && <ClipDetail {...file} info={file.report.info} />;
