import type {startApp} from '../views/startApp';

export type App = ReturnType<typeof startApp>;
