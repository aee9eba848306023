import type {Tags} from '../../model/image';

/** Many models already start with their maker's name. */
export const cameraOf = ({Make = '', Model = ''}: Tags) => {
  const [maker] = String(Make).toLowerCase().split(' ');
  const isNamed = String(Model).toLowerCase().startsWith(maker);
  return (isNamed ? `${Model}` : `${Make} ${Model}`.trim()) || undefined;
};

export const exposureOf = ({
  ExposureTime,
  FNumber,
  ISOSpeedRatings,
  FocalLength,
}: Tags) =>
  [
    ExposureTime,
    FNumber,
    ISOSpeedRatings && `ISO ${ISOSpeedRatings}`,
    FocalLength,
  ]
    .filter(Boolean)
    .join(', ') || undefined;

/** As the camera's clock showed it, so never moved to another time zone. */
export const takenAtOf = ({
  DateTimeOriginal,
  OffsetTimeOriginal = '',
}: Tags) => {
  const [, year, month, day, time] =
    /^([12]\d{3})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/.exec(
      String(DateTimeOriginal),
    ) ?? [];
  return year
    ? `${year}-${month}-${day} ${time} ${OffsetTimeOriginal}`.trim()
    : undefined;
};
