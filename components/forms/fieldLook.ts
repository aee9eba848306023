import {RADIUS, themedLook, TOUCH_SIZE} from '../../helpers/theme';

export const useFieldLook = themedLook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  wrong: {borderColor: colors.fail},
  input: {minHeight: TOUCH_SIZE, paddingHorizontal: 12, color: colors.ink},
  padded: {gap: 8, paddingHorizontal: 12},
  leadingIcon: {paddingLeft: 12},
  fill: {flex: 1, minWidth: 0},
}));
