import type {Size} from '../../../media/model/picture';
import {boatPixels} from './boat';
import type {Hour} from './hours';
import {blend, blendPixels, SDR, type Grade} from './light';
import {noise, ramp} from './noise';
import {shoreColumn} from './shore';

/** Moving pictures in FFmpeg's `x2rgb10le`. */
export interface Footage extends Size {
  frameCount: number;
  frameAt(index: number): Uint32Array;
}

interface Shot extends Size {
  hour: Hour;
  frameCount?: number;
  grade?: Grade;
}

const SHORE_LINE = 0.62;

/** The shore as it is and as the water mirrors it, both from the shore line out. */
const paintShore = (hour: Hour, grade: Grade, {width, height}: Size) => {
  const rows = Math.round(height * SHORE_LINE);
  const upright = new Uint32Array(width * rows);
  const mirrored = new Uint32Array(width * rows);
  for (let x = 0; x < width; x++) {
    const lightAt = shoreColumn(hour, (x - 0.58 * width) / height, 1 / height);
    for (let y = 0; y < rows; y++) {
      const light = lightAt(y / height);
      const absorbed = 0.3 + 0.52 * ramp(0, 0.4, y / height);
      upright[y * width + x] = grade(light, x, y);
      mirrored[y * width + x] = grade(blend(light, hour.water, absorbed), y, x);
    }
  }
  return {width, rows, upright, mirrored};
};

/** For each pixel of water, how far its reflection swings, in two phases. */
const ripplesOf = ({width, height}: Size, rows: number) => {
  const swings = new Float32Array(width * rows * 2);
  for (let y = 0, at = 0; y < rows; y++) {
    const distance = 1 / (y / height + 0.09);
    for (let x = 0; x < width; x++) {
      const across = ((x - width / 2) / height) * distance;
      const phase = distance * 60 + 14 * noise(across * 5, distance * 24);
      const swing = (1 + 0.26 * y) * noise(across * 2, distance * 9) ** 2;
      swings[at++] = swing * Math.cos(phase);
      swings[at++] = swing * Math.sin(phase);
    }
  }
  return swings;
};

/**
 * A boat on a mountain lake, in a slow pan. The shore is painted once, so that a
 * frame only has to look its pixels up.
 */
export const filmLake = (shot: Shot): Footage => {
  const {hour, width, height, frameCount = 1, grade = SDR} = shot;
  const shore = paintShore(hour, grade, {width: width + frameCount, height});
  const waterRows = height - shore.rows;
  const swings = ripplesOf(shot, waterRows);
  const boat = boatPixels(hour, Math.round(height * 0.17));

  const drawWater = (frame: Uint32Array, index: number) => {
    const cos = Math.cos(index / 7);
    const sin = Math.sin(index / 7);
    for (let y = 0, at = 0; y < waterRows; y++) {
      for (let x = 0; x < width; x++, at++) {
        const swing = swings[2 * at] * cos + swings[2 * at + 1] * sin;
        const row = Math.abs(y + swing) | 0;
        frame[shore.rows * width + at] =
          shore.mirrored[row * shore.width + x + index];
      }
    }
  };

  const drawBoat = (frame: Uint32Array, index: number) => {
    const keel =
      Math.round(height * 0.73) * width + Math.round(width * 0.3) + index;
    for (const {right, up, cover, light} of boat) {
      const pixel = grade(light, right, up);
      const sway = Math.round(
        Math.sin((up * 420) / height - index / 4) * up * 0.035,
      );
      const above = keel + right - up * width;
      const below = keel + right + sway + (up + 1) * width;
      frame[above] = blendPixels(frame[above], pixel, cover);
      frame[below] = blendPixels(frame[below], pixel, cover * 0.4);
    }
  };

  const frameAt = (index: number) => {
    const frame = new Uint32Array(width * height);
    for (let y = 0; y < shore.rows; y++) {
      const start = (shore.rows - 1 - y) * shore.width + index;
      frame.set(shore.upright.subarray(start, start + width), y * width);
    }
    drawWater(frame, index);
    drawBoat(frame, index);
    return frame;
  };
  return {width, height, frameCount, frameAt};
};
