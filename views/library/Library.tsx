import {Screen} from '../../components/Screen';

export const Library = () => <Screen title="Library" />;
