import {Screen} from '../../components/Screen';

export const Export = () => <Screen title="Export" />;
