import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../../services/Surfaces';

export const Gradient = (props: GradientProps) => <LinearGradient {...props} />;
