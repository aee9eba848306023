import './phone/polyfills';
import {createServices} from './phone/createServices';
import {showScreens} from './phone/navigation/showScreens';
import {startApp} from './views/startApp';

const app = startApp(createServices());
showScreens(app);
