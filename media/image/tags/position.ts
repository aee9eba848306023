import type {Tags} from '../../model/image';

interface Axis {
  degrees?: number;
  /** N, S, E or W. */
  side: string;
}

const COORDINATE = /(latitude|longitude)$/i;
const PLACE =
  /(city|location|state|country|country\w*name|location name|countrycode)$/i;

const signed = ({degrees, side}: Axis, sides: string, limit: number) => {
  const index = sides.indexOf(side.trim()[0]?.toUpperCase());
  return degrees !== undefined && degrees >= 0 && degrees <= limit && index >= 0
    ? Number((index === 0 ? degrees : -degrees).toFixed(7))
    : undefined;
};

/** A position without its hemispheres is unknown. Zeros mean no fix. */
export const positionOf = (latitude: Axis, longitude: Axis) => {
  const lat = signed(latitude, 'NS', 90);
  const lon = signed(longitude, 'EW', 180);
  return lat !== undefined && lon !== undefined && (lat || lon)
    ? {lat, lon}
    : undefined;
};

/** XMP writes "33,30.5S" or "33,30,30S". */
export const positionOfXmp = (xmp: Tags) => {
  const axisOf = (name: string): Axis => {
    const [, whole, minutes, seconds = 0, side = ''] =
      /^(\d+),([\d.]+)(?:,([\d.]+))?([NSEW])$/.exec(String(xmp[name])) ?? [];
    return {degrees: +whole + +minutes / 60 + +seconds / 3600, side};
  };
  return positionOf(axisOf('exif:GPSLatitude'), axisOf('exif:GPSLongitude'));
};

export const hasCoordinate = (tags: Tags) =>
  Object.keys(tags).some(
    name => COORDINATE.test(name) && /[1-9]/.test(String(tags[name])),
  );

export const hasPlaceName = (tags: Tags) =>
  Object.keys(tags).some(
    name =>
      PLACE.test(name) && /^([^:]*|(photoshop|Iptc4xmp\w+):.*)$/.test(name),
  );
