import {startApp} from '../views/startApp';
import {serveAutomation} from './automation';
import {createServices} from './createServices';
import type {Natives} from './natives';
import {showScreens} from './navigation/showScreens';

export const startPhoneApp = (natives: Natives) => {
  const services = createServices(natives);
  const app = startApp(services);
  showScreens(app);
  serveAutomation(natives.system, services, app);
};
