import {zipOf, type ZipMember} from '../../test/fixtures/archives';
import {sourceOfBytes} from '../bytes/ByteSource';
import {readArchive} from './readArchive';
import {unpackEntry} from './unpackEntry';

const LIMIT_BYTES = 1e6;
const content = new Uint8Array(3e6);

const prepare = async (member: Partial<ZipMember>) => {
  const source = sourceOfBytes(zipOf([{name: '1.png', ...member}]));
  const {entries} = await readArchive(source);
  return {
    read: jest.spyOn(source, 'read'),
    unpack: () => unpackEntry(source, entries[0], LIMIT_BYTES),
  };
};

it.each([
  ['unpacks to 3 MB, and the limit is 1 MB', {content}],
  ['protected by a password', {encrypted: true}],
  ['packed with LZMA', {method: 14}],
])('refuses unread an entry: %s', async (reason, member) => {
  const {read, unpack} = await prepare(member);
  await expect(unpack()).rejects.toThrow(reason);
  expect(read).not.toHaveBeenCalled();
});

it.each([
  ['understates', {content, statedSize: 100}],
  ['overstates', {content: 'short', statedSize: 100}],
  ['is stored and misstates', {content: 'short', statedSize: 9, method: 0}],
])('refuses an entry that %s its size', async (_, member) => {
  const {unpack} = await prepare(member);
  await expect(unpack()).rejects.toThrow('This entry is damaged.');
});
