import {memo} from 'react';
import {createRoot} from 'react-dom/client';
import {startApp} from '../views/startApp';
import {DevBar} from './bar/DevBar';
import {createServices} from './browser/createServices';
import {loadFonts} from './browser/fonts';
import {reloadOnEdit} from './browser/reloadOnEdit';
import {connectToServer} from './browser/server';
import {followTextScale} from './browser/textScale';
import {followWaysBack} from './host/followWaysBack';
import {Host} from './host/Host';
import {pressOnSpace} from './host/pressOnSpace';
import {createNavigation} from './stand-ins/navigation';

const start = async () => {
  const [server] = await Promise.all([connectToServer(), loadFonts()]);
  const {services, controls} = createServices(server);
  const {ready, AppScreen} = startApp(services);
  await ready;

  const navigation = createNavigation();
  followWaysBack(navigation);
  Object.assign(window, {devControls: controls, devNavigation: navigation});
  const isBare = new URLSearchParams(location.search).has('bare');
  createRoot(document.getElementById('root')!).render(
    <>
      <Host navigation={navigation} AppScreen={memo(AppScreen)} />
      {!isBare && <DevBar server={server} controls={controls} />}
    </>,
  );
};

// An edit must not pull the page from under a test.
if (!navigator.webdriver) {
  reloadOnEdit();
}
followTextScale();
pressOnSpace();
start();
