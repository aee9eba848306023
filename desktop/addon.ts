import {join} from 'node:path';
import type {CoreBinding} from '../modules/media-probe/CoreBinding';

export interface AddonBinding extends CoreBinding {
  /** Cancels this binding's jobs and closes its files. */
  dispose(): void;
}

/** `NITPICK_ADDON` names another build of the core, such as a sanitized one. */
export const loadBinding = (buildFolder: string) => {
  const addon = {exports: {} as {Binding: new () => AddonBinding}};
  process.dlopen(
    addon,
    process.env.NITPICK_ADDON ?? join(buildFolder, 'addon/media-probe.node'),
  );
  return new addon.exports.Binding();
};
