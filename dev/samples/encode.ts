import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {pipeline} from 'node:stream/promises';
import type {Footage} from './scene/lake';

/** A string is split at its spaces; an array's items are taken whole. */
type Arguments = (string | string[])[];

export const JPEG = '-c:v mjpeg -pix_fmt yuvj420p -q:v 3 -flags:v bitexact';

export const tags = (values: Record<string, string>, stream = '') =>
  Object.entries(values).flatMap(([key, value]) => [
    `-metadata${stream && `:s:${stream}`}`,
    `${key}=${value}`,
  ]);

/** Runs ffmpeg with the footage as its first input. */
export const encode = async (
  footage: Footage,
  rest: Arguments,
  rate = '25',
) => {
  const {width, height, frameCount, frameAt} = footage;
  const input = `-v error -f rawvideo -pix_fmt x2rgb10le -s ${width}x${height} -r ${rate} -i -`;
  const ffmpeg = spawn(
    'ffmpeg',
    [input, ...rest].flatMap(part =>
      typeof part === 'string' ? part.split(' ') : part,
    ),
    {stdio: ['pipe', 'ignore', 'inherit']},
  );
  const [[status]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(function* () {
      for (let index = 0; index < frameCount; index++) {
        yield new Uint8Array(frameAt(index).buffer);
      }
    }, ffmpeg.stdin),
  ]);
  if (status !== 0) {
    throw new Error(`ffmpeg ended with status ${status}`);
  }
};
