import type {Report} from '../media/model/report';
import type {IncomingFile} from './Files';
import type {ProFeature} from './proFeatures';

type NoParams = Record<never, never>;

export interface ScreenParams {
  Menu: NoParams;
  Library: NoParams;
  /** Reads the file, then shows the detail screen of its kind. */
  Detail: {itemId: string};
  Player: {
    itemId: string;
    timeMs?: number;
    showScopes?: boolean;
    onLeave?(timeMs: number): void;
  };
  Still: {stillId: string};
  ImageViewer: {itemId: string; showScopes?: boolean};
  Strip: {itemIds: string[]};
  ComicPage: {itemId: string; page: number; nameEncoding?: string};
  Compare: {itemIdA?: string; itemIdB?: string};
  Specs: NoParams;
  SpecEditor: {specId?: string; fromItemId?: string};
  SpecCheck: {itemId: string; specId?: string};
  Batch: {itemIds?: string[]; files?: IncomingFile[]};
  Export: {itemId: string; report: Report};
  OpenUrl: NoParams;
  Upgrade: {feature?: ProFeature};
  Settings: NoParams;
  About: NoParams;
}

export type ScreenName = keyof ScreenParams;

type Show = <Name extends ScreenName>(
  name: Name,
  params: ScreenParams[Name],
) => void;

/** Each mounted screen has its own. Screens draw their top bar themselves. */
export interface Navigator {
  /** Adds a screen to the stack that this one is in. */
  push: Show;
  /** Shows a screen as a sheet, which has a stack of its own. */
  showSheet: Show;
  /** Closes the menu and all sheets, and shows a screen over the Library. */
  showFromLibrary: Show;
  /** Leaves this screen; from a sheet's first screen, closes the sheet. */
  back(): void;
  openMenu(): void;
  closeMenu(): void;
  /** `sheet` is a sheet's first screen. */
  readonly place: 'root' | 'stack' | 'sheet' | 'menu';
  /** A screen starts in front; a sheet or a pushed screen covers it. */
  onFrontChange(listener: (isInFront: boolean) => void): () => void;
  /** Until undone, the system's ways back call `handler` in place of leaving. */
  interceptBack(handler: () => void): () => void;
}
