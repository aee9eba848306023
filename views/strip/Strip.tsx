import {Screen} from '../../components/Screen';

export const Strip = () => <Screen title="Strip" />;
