import type {Field} from '../fields/Field';
import {turnedSize, turnOf} from '../image/orientation';
import {mainStream} from '../inspect/mainStream';
import type {Report} from '../model/report';
import type {Words} from '../phrase';
import type {SpecRule} from './DeliverySpec';
import {messages} from './messages';
import {ruleField} from './ruleField';
import {isNameOf, knownNames} from './typedName';

const OF_SOUND = new Map([
  ['codec', 'audioCodec'],
  ['profile', 'audioProfile'],
  ['bitrate', 'audioBitrate'],
  ['bitDepth', 'audioBitDepth'],
]);

export const isAudioCodec = (typed: unknown) => {
  const field = ruleField('audioCodec');
  return (
    /^pcm/i.test(String(typed)) ||
    knownNames(field).some(name => isNameOf(field, name, String(typed)))
  );
};

/**
 * A report gives a song's bitrate and a photo's width under the same names as
 * a video's, so a rule on one must not pass as n/a for want of video.
 */
export const namesakeOf = (
  {field: key, value}: SpecRule,
  {info, image}: Report,
): {field: Field; judged: Words} | undefined => {
  if (image && (key === 'width' || key === 'height')) {
    const read = () => turnedSize(image, turnOf(image.orientation))[key];
    return {
      field: {...ruleField(key), group: 'image', read},
      judged: messages.photoJudged(),
    };
  }
  const ofSound =
    (key !== 'codec' || [value].flat().some(isAudioCodec)) && OF_SOUND.get(key);
  return ofSound && mainStream(info, 'audio') && !mainStream(info, 'video')
    ? {field: ruleField(ofSound), judged: messages.soundJudged()}
    : undefined;
};
