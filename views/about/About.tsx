import {Screen} from '../../components/Screen';

export const About = () => <Screen title="About" />;
