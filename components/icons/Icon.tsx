import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import {useWindowDimensions} from 'react-native';
import {useColors, type ColorToken} from '../../helpers/theme';
import {clamp} from '../../media/clamp';

export type IconName = OutlineGlyphMapType;

/** An icon grows with the text, but must still fit its button. */
const MAX_SCALE = 1.4;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration only: the words beside it, or its button, carry the meaning. */
export const Icon = ({name, size = 20, color = 'ink'}: Props) => {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  return (
    <IconOutline
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      name={name}
      size={Math.round(size * clamp(fontScale, 1, MAX_SCALE))}
      color={colors[color]}
    />
  );
};
