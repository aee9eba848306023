import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import {useColors, type ColorToken} from '../../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration only: the words beside it, or its button, carry the meaning. */
export const Icon = ({name, size = 20, color = 'ink'}: Props) => {
  const colors = useColors();
  return (
    <IconOutline
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};
