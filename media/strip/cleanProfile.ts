import {codeAt, viewOf} from '../bytes/bytes';
import {
  HEADER_BYTES,
  tagData,
  tagsOfProfile,
  textOfTag,
  type ProfileTag,
} from '../image/icc/profile';
import {textTag, writeProfile} from '../image/icc/writeProfile';
import type {Findings} from './Findings';
import {isStockWording} from './stockWording';

const COLOR_TAG =
  /^([rgb]XYZ|[rgbk]TRC|[AD]2B[0-3]|B2[AD][0-3]|wtpt|bkpt|chad|chrm|cicp|lumi|meas|view|tech|gamt|rig[02])$/;
const TEXT_TAG = /^(desc|cprt|dmnd|dmdd|vued)$/;
const MAX_TEXT_BYTES = 1024;

/** How many bytes a tag of each type needs. Lookup tables are kept whole. */
const NEEDED_BYTES: Record<string, ((view: DataView) => number) | undefined> = {
  'XYZ ': () => 20,
  'sig ': () => 12,
  cicp: () => 12,
  chrm: () => 36,
  meas: () => 36,
  view: () => 36,
  sf32: () => 44,
  curv: view => 12 + 2 * view.getUint32(8),
  para: view => 12 + 4 * ([1, 3, 4, 5][view.getUint16(8)] ?? 7),
  mft1: () => Infinity,
  mft2: () => Infinity,
  'mAB ': () => Infinity,
  'mBA ': () => Infinity,
  mpet: () => Infinity,
};

const colorTagsOf = (tags: ProfileTag[]) => {
  const dataByOffset = new Map<number, Uint8Array>();
  return tags.flatMap(({name, offset, data}): ProfileTag[] => {
    const neededBytes = data.length >= 12 && NEEDED_BYTES[codeAt(data, 0)];
    if (!neededBytes || !COLOR_TAG.test(name) || tagData(tags, name) !== data) {
      return [];
    }
    if (!dataByOffset.has(offset)) {
      dataByOffset.set(offset, data.subarray(0, neededBytes(viewOf(data))));
    }
    return [{name, offset, data: dataByOffset.get(offset)!}];
  });
};

/** A tag may hold its text again in other scripts, so all its bytes are read. */
const isStockText = ({name, data}: ProfileTag) => {
  const start = {desc: 12, mluc: 28}[codeAt(data, 0)] ?? 8;
  return (
    TEXT_TAG.test(name) &&
    data.length <= MAX_TEXT_BYTES &&
    isStockWording(
      codeAt(data.subarray(start).filter(Boolean), 0, MAX_TEXT_BYTES),
    )
  );
};

const hasOnly = (profile: Uint8Array, tags: ProfileTag[]) => {
  // The header's last 28 bytes are reserved.
  const rest = profile.slice().fill(0, 0, HEADER_BYTES - 28);
  rest.fill(0, HEADER_BYTES, HEADER_BYTES + 4 + 12 * tags.length);
  tags.forEach(({offset, data}) => rest.fill(0, offset, offset + data.length));
  return rest.every(byte => byte === 0);
};

/** Little CMS makes profiles as a file is saved, and dates them to the second. */
const isMadeOnSaving = (profile: Uint8Array) => codeAt(profile, 80) === 'lcms';

/**
 * A stock profile stays as it is. Any other keeps its colours, and loses the
 * names, serial numbers and dates that calibration and editors put in.
 */
export const cleanProfile = (
  profile: Uint8Array | undefined,
  findings: Findings,
) => {
  const tags = profile ? tagsOfProfile(profile) : [];
  const colorTags = colorTagsOf(tags);
  if (!profile || colorTags.length === 0) {
    findings.drop(undefined, profile?.length ?? 0, 'ICC');
    return undefined;
  }
  findings.needed.add('profile');
  const harmless = [...colorTags, ...tags.filter(isStockText)];
  if (hasOnly(profile, harmless) && !isMadeOnSaving(profile)) {
    return profile;
  }
  const stockText = (name: string, otherwise: string) => {
    const text = textOfTag(tagData(tags, name)).replace('©', '(c)');
    const isKept = /^[ -~]{1,200}$/.test(text) && isStockWording(text);
    return textTag(name, isKept ? text : otherwise, profile[8]);
  };
  const clean = writeProfile(profile.subarray(8, 24), profile[67] & 3, [
    stockText('desc', 'Unnamed profile'),
    stockText('cprt', 'None'),
    ...colorTags,
  ]);
  findings.drop('profileDetails', profile.length);
  return clean;
};
