import {Screen} from '../../components/Screen';

export const Still = () => <Screen title="Still" />;
