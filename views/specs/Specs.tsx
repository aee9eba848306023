import {Screen} from '../../components/Screen';

export const Specs = () => <Screen title="Specs" />;
