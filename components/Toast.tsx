import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {GUTTER, RADIUS, themedLook} from '../helpers/theme';
import {useIsInFront} from '../helpers/useIsInFront';
import {useTranslate} from '../helpers/useTranslate';
import {useStoreDispatch, useStored} from '../store/hooks';
import {hideToast, selectToast} from '../store/toast';
import {Text} from './Text';

const readingTimeMs = (text: string) => 2000 + 60 * text.length;

/** Shows what `showToast` was last given, on the screen in front. */
export const Toast = () => {
  const t = useTranslate();
  const look = useLook();
  const dispatch = useStoreDispatch();
  const toast = useStored(selectToast);
  const text = useIsInFront() && toast ? t(toast.words) : undefined;

  useEffect(() => {
    if (text === undefined) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dispatch(hideToast()), readingTimeMs(text));
    return () => clearTimeout(timer);
  }, [dispatch, text, toast]);

  return text === undefined ? null : (
    <View style={look.place}>
      <Text role="status" variant="small" color="ground" style={look.toast}>
        {text}
      </Text>
    </View>
  );
};

const useLook = themedLook(colors => ({
  place: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 72,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
}));
