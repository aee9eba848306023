import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, type ColorToken} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Text} from './Text';

interface Props {
  text: string;
  icon?: IconName;
  iconColor?: ColorToken;
}

/** A few words over a picture. */
export const PictureLabel = ({text, icon, iconColor = 'caution'}: Props) => (
  <View style={look.label}>
    {icon && <Icon name={icon} size={14} color={iconColor} />}
    <Text variant="caption" style={look.text}>
      {text}
    </Text>
  </View>
);

/** Stacks labels in the top left corner of its parent, and takes no touches. */
export const PictureLabels = ({children}: PropsWithChildren) => (
  <View style={look.corner}>{children}</View>
);

const look = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    backgroundColor: COLORS.dark.scrim,
  },
  text: {flexShrink: 1},
  corner: {
    position: 'absolute',
    top: 8,
    left: 8,
    // Leaves the other corner to the zoom's label.
    right: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 4,
    pointerEvents: 'none',
  },
});
