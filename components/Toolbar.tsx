import {View} from 'react-native';
import {themedLook} from '../helpers/theme';
import {useRoom} from '../helpers/useRoom';
import {useAction, type Action} from './Action';
import {Icon, type IconName} from './icons/Icon';
import {OnMark} from './OnMark';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type Tool = Action & {icon: IconName};

/** With large text, more than these take two rows, which are kept low. */
const MAX_IN_CRAMPED_ROW = 3;

const ToolButton = ({isLow, ...tool}: Tool & {isLow: boolean}) => {
  const look = useLook();
  const {isLocked, control} = useAction(tool);
  return (
    <Touchable {...control} style={[look.tool, isLow && look.low]}>
      <View style={look.icons}>
        <Icon
          name={tool.icon}
          size={isLow ? 16 : 22}
          color={tool.isOn ? 'accent' : 'ink'}
        />
        {isLocked && (
          <View style={!isLow && look.lock}>
            <Icon name="lock" size={12} color="accent" />
          </View>
        )}
      </View>
      <Text variant="caption" style={look.label}>
        {tool.label}
      </Text>
      {tool.isOn && <OnMark />}
    </Touchable>
  );
};

/** A screen's main actions, each as an icon above its name. */
export const Toolbar = ({tools}: {tools: Tool[]}) => {
  const look = useLook();
  const isLow = useRoom().isCramped && tools.length > MAX_IN_CRAMPED_ROW;
  return (
    <View style={look.bar}>
      {tools.map(tool => (
        <ToolButton key={tool.label} {...tool} isLow={isLow} />
      ))}
    </View>
  );
};

const useLook = themedLook(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  tool: {
    flexGrow: 1,
    maxWidth: 180,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingHorizontal: 4,
  },
  low: {
    flexDirection: 'row',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 0,
    paddingHorizontal: 2,
  },
  icons: {flexDirection: 'row', alignItems: 'center'},
  lock: {position: 'absolute', top: -2, right: -14},
  label: {textAlign: 'center'},
}));
