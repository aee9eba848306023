import {Screen} from '../../components/Screen';

export const SpecEditor = () => <Screen title="SpecEditor" />;
