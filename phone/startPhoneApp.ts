import {startApp} from '../views/startApp';
import {createServices} from './createServices';
import type {Natives} from './natives';
import {showScreens} from './navigation/showScreens';

export const startPhoneApp = (natives: Natives) => {
  const app = startApp(createServices(natives));
  showScreens(app);
};
