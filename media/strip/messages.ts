import {phrases} from '../phrase';

export const messages = phrases('strip', {
  raw: 'This is a camera raw file ({format}), which Nitpick can’t clean. Export it as JPEG or HEIC, and strip that.',
  uncleanable: 'Nitpick can’t clean this kind of picture: {kind}.',
  unturnable:
    'This {kind} file is turned by its metadata, and Nitpick can’t turn its pixels.',
  hiddenCrop:
    'This picture is cropped only for display, and the rest of it is still in the file. Export the crop from an editor, and strip that.',
  notClean: 'The copy could not be proved clean, so it was deleted.',
  notTheSame: 'The copy did not come out like the original, so it was deleted.',
  lostGainMap:
    'The HDR gain map was removed, because it could not be kept safely. Highlights may look different on some screens.',
  lostVideo: 'The embedded video was removed, so the copy is a still photo.',
  lostPictures:
    'Other pictures in the file, such as a depth map, were removed.',
  lostCredentials:
    'The content credentials were removed, so the copy can’t prove where it came from.',
  recompressed:
    'This JPEG’s size allows no lossless turn, so it was compressed again at the original’s quality.',
});
