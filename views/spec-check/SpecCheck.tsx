import {Screen} from '../../components/Screen';

export const SpecCheck = () => <Screen title="SpecCheck" />;
