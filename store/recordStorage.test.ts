import fc from 'fast-check';
import {FUZZ} from '../test/support/damage';
import {itemFormat} from './recents';
import {recordStorage} from './recordStorage';

const items = ['a', 'b\nc', 'Привет'].map(name => ({
  id: name,
  displayName: name,
  sourceKind: 'file' as const,
  localUri: `file:///${encodeURIComponent(name)}`,
  lastOpenedAt: '2027-01-01T00:00:00.000Z',
}));
const lines = items.map(item => JSON.stringify([1, item]));

const storageOver = (text: string | Error) => {
  const disk = {
    getItem: () =>
      typeof text === 'string' ? Promise.resolve(text) : Promise.reject(text),
    setItem: jest.fn(),
    removeItem: jest.fn(),
  };
  return {disk, storage: recordStorage(disk, itemFormat)};
};

test('writes one versioned record a line, and reads them back', async () => {
  const {disk, storage} = storageOver('');
  await storage.getItem('k');
  await storage.setItem('k', {records: items});
  expect(disk.setItem).toHaveBeenCalledWith('k', lines.join('\n'));
  expect(await storageOver(lines.join('\n')).storage.getItem('k')).toEqual({
    records: items,
  });
});

test('damage to one record costs no other', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(lines[1].length), fc.string(), async (at, junk) => {
      const text = [lines[0], lines[1].slice(0, at) + junk, lines[2]].join(
        '\n',
      );
      const {records} = await storageOver(text).storage.getItem('k');
      expect(records).toEqual(expect.arrayContaining([items[0], items[2]]));
    }),
    FUZZ,
  ));

test('a record from a later version is kept, unread', async () => {
  const later = JSON.stringify([2, {shape: 'new'}]);
  const {disk, storage} = storageOver(`${later}\n${lines[0]}`);
  expect(await storage.getItem('k')).toEqual({records: [items[0]]});
  await storage.setItem('k', {records: []});
  expect(disk.setItem).toHaveBeenCalledWith('k', later);
});

test('what could not be loaded is never written over', async () => {
  const {disk, storage} = storageOver(new Error('busy'));
  await expect(storage.getItem('k')).rejects.toThrow('busy');
  await expect(storage.setItem('k', {records: items})).rejects.toThrow(
    'left as it is',
  );
  expect(disk.setItem).not.toHaveBeenCalled();
});
