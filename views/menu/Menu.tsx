import {Screen} from '../../components/Screen';

export const Menu = () => <Screen title="Menu" />;
