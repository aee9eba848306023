import {codeAt, joinBytes} from '../../bytes/bytes';
import {Failure} from '../../failure';
import type {Property} from '../../image/heif/items';
import {ALPHA_ROLES, roleIn} from '../../image/heif/properties';
import {cleanProfile} from '../cleanProfile';
import type {Findings, NeededKind} from '../Findings';
import {messages} from '../messages';
import {cleanAv1Setup, cleanHevcSetup} from './codedUnits';
import {GAIN_MAP_ROLES} from './gainMap';

/** Those that are kept as they are, cut to their proper length. */
const PLAIN_PROPERTIES = new Map<string, [NeededKind, number]>([
  ['a1op', ['pixels', 1]],
  ['amve', ['colorTags', 8]],
  ['ccst', ['animation', 8]],
  ['clap', ['pixels', 32]],
  ['clli', ['colorTags', 4]],
  ['imir', ['pixels', 1]],
  ['irot', ['pixels', 1]],
  ['ispe', ['pixels', 12]],
  ['lsel', ['pixels', 2]],
  ['mdcv', ['colorTags', 24]],
  ['pasp', ['pixels', 8]],
]);

/** After its name, HEVC's alpha says in one short message how it is applied. */
const MAX_ALPHA_DETAIL_BYTES = 20;

const cleanColor = (body: Uint8Array, findings: Findings) => {
  if (codeAt(body, 0) === 'nclx') {
    findings.needed.add('colorTags');
    return body.subarray(0, 11);
  }
  const profile = cleanProfile(body.subarray(4), findings);
  return profile && joinBytes([body.subarray(0, 4), profile]);
};

export const isNeededRole = (role: string) =>
  ALPHA_ROLES.includes(role) || GAIN_MAP_ROLES.includes(role);

const cleanRole = (body: Uint8Array) => {
  const role = roleIn(body);
  const end = 5 + role.length;
  const hasDetail =
    body[end + 8] >> 1 === 39 && body.length <= end + MAX_ALPHA_DETAIL_BYTES;
  return isNeededRole(role)
    ? body.subarray(0, hasDetail ? undefined : end)
    : undefined;
};

const cleanBody = async (
  {type, body, isEssential}: Property,
  findings: Findings,
) => {
  switch (type) {
    case 'hvcC':
      return cleanHevcSetup(body, findings);
    case 'av1C':
      return cleanAv1Setup(body, findings);
    case 'colr':
      return cleanColor(body, findings);
    case 'pixi':
      return Uint8Array.of(
        0,
        0,
        0,
        0,
        ...body.subarray(4, 5 + Math.min(body[4], 4)),
      );
    case 'auxC':
    case 'auxi':
      return cleanRole(body);
  }
  const [kind, length] = PLAIN_PROPERTIES.get(type) ?? [];
  if (kind) {
    findings.needed.add(kind);
    return body.subarray(0, length);
  }
  if (isEssential) {
    throw new Failure(messages.uncleanable({kind: `HEIF (${type})`}));
  }
  findings.drop(undefined, 8 + body.length, type);
  return undefined;
};

/** Gives a function that cleans each property once, however many items share it. */
export const propertyCleaner = (findings: Findings) => {
  const cleaned = new Map<Uint8Array, Uint8Array | undefined>();
  return async (properties: Property[]) => {
    const kept = new Map<string, Property>();
    for (const property of properties) {
      if (!cleaned.has(property.body)) {
        cleaned.set(property.body, await cleanBody(property, findings));
      }
      const body = cleaned.get(property.body);
      // A picture has at most one of each, and one `colr` of each kind.
      const slot =
        property.type === 'colr' ? codeAt(property.body, 0) : property.type;
      if (body && !kept.has(slot)) {
        kept.set(slot, {...property, body});
      }
    }
    return [...kept.values()];
  };
};
