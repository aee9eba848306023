/** All that Pro unlocks. The field table says which fields are advanced. */
export const PRO_FEATURES = [
  'advancedFields',
  'exif',
  'scopes',
  'measurements',
  'checks',
  'stills',
  'exports',
  'batch',
  'differences',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];
