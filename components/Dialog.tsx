import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GUTTER, RADIUS, themedLook} from '../helpers/theme';
import {useIsInFront} from '../helpers/useIsInFront';
import {useTranslate} from '../helpers/useTranslate';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {Text} from './Text';

interface Props {
  title: string;
  onClose(): void;
}

/**
 * A small window over the screen, shown for as long as it is rendered. Never
 * put one inside another: iOS freezes when both close at once.
 */
export const Dialog = ({
  title,
  onClose,
  children,
}: PropsWithChildren<Props>) => {
  const t = useTranslate();
  const look = useLook();
  // It would otherwise cover a sheet that one of its own rows has opened.
  const isInFront = useIsInFront();
  return (
    <Modal
      visible={isInFront}
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={look.around}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={look.dialog} onAccessibilityEscape={onClose}>
          <View style={look.head}>
            <Text variant="title" role="heading" style={look.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              size={18}
              label={t(messages.close())}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useLook = themedLook(colors => ({
  around: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '84%',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    paddingLeft: GUTTER,
  },
  title: {flex: 1},
}));
