import {Screen} from '../../components/Screen';

export const Compare = () => <Screen title="Compare" />;
