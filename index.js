import './phone/polyfills';
import {natives} from './phone/natives';
import {startPhoneApp} from './phone/startPhoneApp';

startPhoneApp(natives);
