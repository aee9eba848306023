import {Screen} from '../../components/Screen';

export const Settings = () => <Screen title="Settings" />;
