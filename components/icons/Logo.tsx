import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../helpers/theme';
import {LOGO} from './logoShape';

export const Logo = ({size}: {size: number}) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO.viewBox}>
        {LOGO.strokes.map(({path, width, color}) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeWidth={width}
          />
        ))}
      </Svg>
    </View>
  );
};
