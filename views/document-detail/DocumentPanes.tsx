import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {Page} from '../../components/Page';
import {Tabs} from '../../components/Tabs';
import {themedLook} from '../../helpers/theme';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import type {Report} from '../../media/model/report';
import {DocumentBadges} from './DocumentBadges';
import {messages} from './messages';

export interface Pane {
  key: string;
  label: string;
  count?: number;
  content: ReactNode;
}

interface Props {
  report: Report;
  panes: Pane[];
}

/** Its children are the details: a column where there is room, or else a tab. */
export const DocumentPanes = ({
  report,
  panes,
  children,
}: PropsWithChildren<Props>) => {
  const t = useTranslate();
  const look = useLook();
  const {hasTwoColumns} = useRoom();
  const [chosen, choose] = useState<string>();
  const details = {
    key: 'details',
    label: t(messages.details()),
    content: <Page fullWidth>{children}</Page>,
  };
  const tabs = hasTwoColumns ? panes : [...panes, details];
  const shown = tabs.find(({key}) => key === chosen) ?? tabs[0];
  return (
    <View style={look.row}>
      <View style={look.fill}>
        {!hasTwoColumns && <DocumentBadges report={report} />}
        {tabs.length > 1 && (
          <Tabs tabs={tabs} selected={shown.key} onSelect={choose} />
        )}
        <View key={shown.key} style={look.fill}>
          {shown.content}
        </View>
      </View>
      {hasTwoColumns && (
        <View style={look.side}>
          <Page fullWidth>
            <DocumentBadges report={report} />
            {children}
          </Page>
        </View>
      )}
    </View>
  );
};

const useLook = themedLook(colors => ({
  row: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  side: {
    width: '42%',
    maxWidth: 480,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
}));
