import {useRef, type ReactNode} from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {themedLook} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';

interface Props {
  onRemove(): void;
  /** A mouse that lets go of a swipe also clicks what it was holding. */
  children(isSwiped: () => boolean): ReactNode;
}

/** ui-lib's drawer leaves its closed button as an unseen keyboard stop; this doesn't. */
export const SwipeToRemove = ({onRemove, children}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const isSwiped = useRef(false);
  const row = useRef<SwipeableMethods>(null);
  const action = (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => {
        row.current?.close();
        onRemove();
      }}
      style={look.action}>
      <Text variant="label" color="ground">
        {t(messages.remove())}
      </Text>
    </Touchable>
  );
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={() => action}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}>
      {children(() => isSwiped.current)}
    </Swipeable>
  );
};

const useLook = themedLook(colors => ({
  action: {
    justifyContent: 'center',
    marginBottom: 1,
    paddingHorizontal: 24,
    backgroundColor: colors.fail,
  },
}));
