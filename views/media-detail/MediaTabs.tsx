import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ItemProps} from '../../components/ItemScreen';
import {Tabs} from '../../components/Tabs';
import {useTranslate} from '../../helpers/useTranslate';
import {HdrTab} from './HdrTab';
import {messages} from './messages';
import {AttachmentsTab} from './metadata/AttachmentsTab';
import {ChaptersTab} from './metadata/ChaptersTab';
import {OverviewTab} from './metadata/OverviewTab';
import {StreamsTab} from './metadata/StreamsTab';

interface Props extends ItemProps {
  onJump(timeMs: number): void;
}

export const MediaTabs = ({onJump, ...file}: Props) => {
  const t = useTranslate();
  const {report} = file;
  const {streams = [], chapters = [], attachments = []} = report.info ?? {};
  const tabs = [
    {key: 'overview' as const, panel: <OverviewTab {...file} />},
    ...(['video', 'audio', 'subtitle'] as const).map(key => ({
      key,
      count: streams.filter(({type}) => type === key).length,
      panel: <StreamsTab report={report} type={key} />,
    })),
    {
      key: 'chapters' as const,
      count: chapters.length,
      panel: <ChaptersTab chapters={chapters} onJump={onJump} />,
    },
    {
      key: 'attachments' as const,
      count: attachments.length,
      panel: <AttachmentsTab attachments={attachments} />,
    },
    {key: 'hdr' as const, panel: <HdrTab {...file} />},
  ].map(tab => ({...tab, label: t(messages[tab.key]())}));
  const [selected, setSelected] = useState<string>(tabs[0].key);
  const shown = tabs.find(({key}) => key === selected);
  return (
    <>
      <Tabs tabs={tabs} selected={selected} onSelect={setSelected} />
      <View role="tabpanel" aria-label={shown?.label} style={look.panel}>
        {shown?.panel}
      </View>
    </>
  );
};

const look = StyleSheet.create({panel: {flex: 1}});
