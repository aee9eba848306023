import {Screen} from '../../components/Screen';

export const Batch = () => <Screen title="Batch" />;
