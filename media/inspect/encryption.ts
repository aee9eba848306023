import {Failure} from '../failure';
import type {Stream} from '../model/mediaInfo';
import {messages} from './messages';
import {isPictureOrSound, type Scan, type Track} from './Scan';
import {tagOf} from './tags';

/** The stream types that HLS gives to protected H.264, AAC, AC-3 and E-AC-3. */
const SAMPLE_AES_TYPES = [0xdb, 0xcf, 0xc1, 0xc2];

export const encryptionOf = (track: Track, {structure, demuxer}: Scan) => {
  if (demuxer === 'matroska' && tagOf(track.tags, 'enc_key_id')) {
    return 'WebM encryption';
  }
  if (
    demuxer === 'mpegts' &&
    isPictureOrSound(track) &&
    (track.codecTag === 'apad' || SAMPLE_AES_TYPES.includes(track.tagNumber))
  ) {
    return 'SAMPLE-AES';
  }
  return (
    structure.trackEncryptions?.[track.id ?? 0] ??
    (isPictureOrSound(track) ? structure.encryption : undefined)
  );
};

/** A decoder would make pictures and readings out of the ciphertext. */
export const refuseEncrypted = (stream?: Stream) => {
  if (stream?.encryption) {
    throw new Failure(messages.encrypted());
  }
};
