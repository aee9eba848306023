import {findVideoAfter} from '../image/embeddedVideo';
import type {Cleaning} from './Cleaner';

export const noteTrailer = async (
  {file, findings}: Cleaning,
  start: number,
) => {
  const videoStart = (await findVideoAfter(file, start)) ?? file.sizeBytes;
  findings.drop('trailer', videoStart - start);
  findings.drop('video', file.sizeBytes - videoStart);
};
