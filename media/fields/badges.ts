import {mainStream} from '../inspect/mainStream';
import type {Stream} from '../model/mediaInfo';
import type {Report} from '../model/report';
import type {Phrase, Words} from '../phrase';
import type {Notation} from './Field';
import {labels, messages} from './messages';
import {codecName, hdrFormatName, layoutName} from './names';
import {amountText} from './units';

export interface Badge {
  label: Phrase;
  text: Words;
  pro: boolean;
}

/** A name fits a picture that fills its frame's long side, however it is cropped. */
const SIZE_NAMES: [name: string, long: number, short: number][] = [
  ['8K', 8192, 4320],
  ['8K', 7680, 4320],
  ['DCI 4K', 4096, 2160],
  ['4K', 3840, 2160],
  ['2K', 2048, 1080],
  ['Full HD', 1920, 1080],
  ['HD', 1280, 720],
];

const sizeName = ({width = 0, height = 0}: Stream) =>
  SIZE_NAMES.find(
    ([, long, short]) =>
      Math.max(width, height) === long && Math.min(width, height) <= short,
  )?.[0] ?? (width > 0 ? `${width} × ${height}` : undefined);

const badge = (
  label: Phrase,
  text: Words | 0 | undefined,
  pro = true,
): Badge[] => (text ? [{label, text, pro}] : []);

/**
 * A video or audio file at a glance. SDR has a badge like any HDR format, so
 * that a locked badge gives nothing away by being there.
 */
export const badgesOf = ({info}: Report, notation: Notation): Badge[] => {
  const video = mainStream(info, 'video');
  const audio = mainStream(info, 'audio');
  const {channelLayout = '', channels, sampleRate} = audio ?? {};
  const codec = (video ?? audio)?.codec;
  const codecBadge = badge(labels.codec(), codec && codecName(codec), false);
  const soundBadge = badge(
    messages.soundBadge(),
    /^[^ ]+$/.test(channelLayout)
      ? layoutName(channelLayout)
      : channels && messages.channelsBadge({channels}),
  );
  return video
    ? [
        ...badge(labels.resolution(), sizeName(video), false),
        ...codecBadge,
        ...badge(
          messages.rateBadge(),
          video.frameRate && notation.number(video.frameRate, 3),
        ),
        ...badge(
          messages.colorBadge(),
          hdrFormatName(video.hdrFormat ?? 'none'),
        ),
        ...soundBadge,
      ]
    : [
        ...codecBadge,
        ...badge(
          messages.rateBadge(),
          sampleRate && amountText(sampleRate, 'hertz', notation),
        ),
        ...soundBadge,
      ];
};
