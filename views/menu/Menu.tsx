import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Brand} from '../../components/Brand';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {messages as common} from '../../components/messages';
import {Stage} from '../../components/Stage';
import {titles} from '../../components/titleMessages';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useGate} from '../../helpers/useGate';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {messages} from './messages';

const ENTRIES = [
  {screen: 'Library', icon: 'folder-open', label: titles.library},
  {screen: 'Compare', icon: 'diff', label: titles.compare},
  {screen: 'Batch', icon: 'table', label: titles.batch, pro: 'batch'},
  {screen: 'Specs', icon: 'file-done', label: titles.specs, pro: 'checks'},
  {screen: 'Settings', icon: 'setting', label: titles.settings},
  {screen: 'About', icon: 'info-circle', label: titles.about},
] as const;

export const Menu = () => {
  const t = useTranslate();
  const look = useLook();
  const navigator = useNavigator();
  const {top, bottom, left} = useSafeAreaInsets();
  const {isLocked} = useGate('advancedFields');
  return (
    <ScrollView
      style={look.menu}
      contentContainerStyle={[look.content, {paddingBottom: bottom}]}>
      <Stage style={{paddingTop: top, paddingLeft: left}}>
        <View style={look.brand}>
          <View style={look.fill}>
            <Brand name={t(common.appName())} text={t(messages.tagline())} />
          </View>
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={t(messages.close())}
            onPress={() => navigator.closeMenu()}
          />
        </View>
      </Stage>
      <View style={[look.content, {paddingLeft: left}]}>
        {ENTRIES.map(({screen, label, ...row}) => (
          <ListRow
            key={screen}
            {...row}
            label={t(label())}
            onPress={() => navigator.showFromLibrary(screen, {})}
          />
        ))}
        {isLocked && (
          <View style={look.upgrade}>
            <Button
              kind="primary"
              icon="unlock"
              label={t(messages.upgrade())}
              onPress={() => navigator.showSheet('Upgrade', {})}
            />
          </View>
        )}
      </View>
    </ScrollView>
  );
};

const useLook = themedLook(colors => ({
  menu: {backgroundColor: colors.ground},
  content: {flexGrow: 1},
  fill: {flex: 1},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingRight: 4,
  },
  upgrade: {flexGrow: 1, justifyContent: 'flex-end', padding: GUTTER},
}));
