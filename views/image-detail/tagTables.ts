import type {ValueLine} from '../../components/ValueRow';
import type {ImageFacts} from '../../media/image/imageMeta';
import type {Tags} from '../../media/model/image';
import {messages} from './messages';

const linesOf = (tags: Tags) =>
  Object.entries(tags).map(([label, value]): ValueLine => ({
    label,
    value: String(value),
    pro: 'exif',
  }));

const isGps = ({label}: ValueLine) => label.startsWith('GPS');

/** Every group, whether or not it has any tags. */
export const tagTablesOf = ({exif, xmp, iptc, comments}: ImageFacts) => [
  {title: messages.gps(), data: linesOf(exif).filter(isGps)},
  {title: messages.exif(), data: linesOf(exif).filter(line => !isGps(line))},
  {title: messages.xmp(), data: linesOf(xmp)},
  {title: messages.iptc(), data: linesOf(iptc)},
  {title: messages.comments(), data: linesOf(comments)},
];

export const tagCountOf = ({exif, xmp, iptc, comments}: ImageFacts) =>
  [exif, xmp, iptc, comments].flatMap(tags => Object.keys(tags)).length;
