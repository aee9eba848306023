import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {reasonOf} from '../media/failure';
import type {Thunk} from './createStore';
import {showToast} from './toast';

const FORMATS = {
  json: {extension: '.json', mimeType: 'application/json'},
  text: {extension: '.txt', mimeType: 'text/plain'},
};

export const shareText =
  (
    stem: string,
    format: keyof typeof FORMATS,
    text: string,
  ): Thunk<Promise<void>> =>
  async (dispatch, _, {appFiles, core, sharing}) => {
    const {extension, mimeType} = FORMATS[format];
    try {
      const uri = await appFiles.reserve('cache', stem + extension);
      await core.write(uri, [utf8fromStringLoose(text)]);
      await sharing.share([{uri, mimeType}]);
    } catch (error) {
      dispatch(showToast(reasonOf(error)));
    }
  };
