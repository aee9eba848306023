import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from '../services/Navigator';
import {About} from './about/About';
import {ComicPage} from './archive-detail/ComicPage';
import {Batch} from './batch/Batch';
import {Compare} from './compare/Compare';
import {Detail} from './detail/Detail';
import {Export} from './export/Export';
import {ImageViewer} from './image-detail/ImageViewer';
import {Library} from './library/Library';
import {Menu} from './menu/Menu';
import {OpenUrl} from './open-url/OpenUrl';
import {Player} from './player/Player';
import {Settings} from './settings/Settings';
import {SpecCheck} from './spec-check/SpecCheck';
import {SpecEditor} from './spec-editor/SpecEditor';
import {Specs} from './specs/Specs';
import {Still} from './still/Still';
import {Strip} from './strip/Strip';
import {Upgrade} from './upgrade/Upgrade';

/** Each is behind a function, so that Metro loads it when it is first shown. */
export const SCREENS: {
  [Name in ScreenName]: () => ComponentType<ScreenParams[Name]>;
} = {
  Menu: () => Menu,
  Library: () => Library,
  Detail: () => Detail,
  Player: () => Player,
  Still: () => Still,
  ImageViewer: () => ImageViewer,
  Strip: () => Strip,
  ComicPage: () => ComicPage,
  Compare: () => Compare,
  Specs: () => Specs,
  SpecEditor: () => SpecEditor,
  SpecCheck: () => SpecCheck,
  Batch: () => Batch,
  Export: () => Export,
  OpenUrl: () => OpenUrl,
  Upgrade: () => Upgrade,
  Settings: () => Settings,
  About: () => About,
};
