import {Screen} from '../../components/Screen';

export const Upgrade = () => <Screen title="Upgrade" />;
