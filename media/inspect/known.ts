import {roundTo} from '../numbers';

/** Leaves out what is unknown, so that it can't hide a known value in a spread. */
export const known = <Facts extends object>(facts: Facts) => {
  const kept = {} as Facts;
  for (const key in facts) {
    if (facts[key] !== undefined) {
      kept[key] = facts[key];
    }
  }
  return kept;
};

/** What is not a finite number is unknown. */
export const rounded = (value: number | undefined, decimals = 0) =>
  value !== undefined && Number.isFinite(value)
    ? roundTo(value, decimals)
    : undefined;

export const unlessEmpty = <Item>(items: Item[]) =>
  items.length > 0 ? items : undefined;
