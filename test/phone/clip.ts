import {ffmpeg, fixture} from '../support/fixture';

export const clip = fixture(
  'Cut #3.mp4',
  path =>
    ffmpeg`-f lavfi -i testsrc2=size=320x180:rate=25:duration=1 -c:v mpeg4 ${path}`,
);
