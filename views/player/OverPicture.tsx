import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../helpers/theme';
import {useServices} from '../../services/context';

const FADE = [
  '#00000000',
  COLORS.dark.scrim,
  COLORS.dark.scrim,
  COLORS.dark.stage,
];

interface Props {
  isOver: boolean;
  /** Hidden controls stay mounted, so that their keys still work. */
  isHidden: boolean;
}

/** Lays controls over the foot of a picture, or else below it. */
export const OverPicture = ({
  isOver,
  isHidden,
  children,
}: PropsWithChildren<Props>) => {
  const {Gradient} = useServices().surfaces;
  return (
    <View style={[isOver && look.over, isHidden && look.hidden]}>
      <Gradient colors={FADE}>{children}</Gradient>
    </View>
  );
};

const look = StyleSheet.create({
  over: {position: 'absolute', left: 0, right: 0, bottom: 0},
  hidden: {display: 'none'},
});
