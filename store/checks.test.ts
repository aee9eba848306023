import type {CheckResult} from '../media/delivery/CheckResult';
import {checkFormat, checkKept, checksSlice, type KeptCheck} from './checks';
import {itemsRemoved} from './recents';

const keptOf = (itemId: string, changes?: Partial<CheckResult>): KeptCheck => ({
  rules: [],
  result: {
    itemId,
    item: {displayName: 'cut.mp4'},
    specId: 'tiktok',
    specName: 'TikTok',
    ranAt: '2027-01-08T10:00:00.000Z',
    verdict: 'pass',
    lines: [],
    advice: [],
    ...changes,
  },
});

test('a new result replaces the old one, and leaves with its file', () => {
  const failed = keptOf('a', {verdict: 'fail'});
  const actions = [keptOf('a'), keptOf('b'), failed].map(checkKept);
  const {records} = [...actions, itemsRemoved(['b'])].reduce(
    checksSlice.reducer,
    checksSlice.getInitialState(),
  );
  expect(records).toEqual([failed]);
});

test('a stored result on a field that is gone is not shown', () => {
  const revived = (field: string) => {
    const wanted = {op: 'eq', value: 1} as const;
    const lines = [{field, status: 'na', actual: '', wanted} as const];
    return checkFormat.revive({...keptOf('a', {lines})}, 1);
  };
  expect(revived('width')).toBeDefined();
  expect(revived('breadth')).toBeUndefined();
});
