import {Screen} from '../../components/Screen';

export const Player = () => <Screen title="Player" />;
