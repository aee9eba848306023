import {Screen} from '../../components/Screen';

export const OpenUrl = () => <Screen title="OpenUrl" />;
