import fc from 'fast-check';
import {Failure} from '../../media/failure';
import {parseAddress} from './address';

test.each([
  ['  https://example.com/a.mp4\n', 'https://example.com/a.mp4'],
  ['\u00a0HTTP://example.com\u00a0', 'http://example.com/'],
  ['http://[::1]:8080/a.mp4#t=10', 'http://[::1]:8080/a.mp4'],
  [
    'http://nas.local/Final cut 100%.mov',
    'http://nas.local/Final%20cut%20100%25.mov',
  ],
  [
    'https://example.com/a%20b.mp4?sig=x%2By&n=é',
    'https://example.com/a%20b.mp4?sig=x%2By&n=%C3%A9',
  ],
  ['https://me:p@ss@example.com/@a.mp4', 'https://example.com/@a.mp4'],
  ['https://example.com?file=1', 'https://example.com/?file=1'],
])('%j is fetched as %s', (typed, url) => {
  expect(parseAddress(typed).url).toBe(url);
});

test.each([
  [' ', 'Enter the URL'],
  ['ftp://example.com/a.mp4', 'Only http and https'],
  ['file:///a.mp4', 'Only http and https'],
  ['data:text/plain,a', 'Only http and https'],
  ['example.com/a.mp4', 'not a valid URL'],
  ['localhost:8080/a.mp4', 'not a valid URL'],
  ['https://', 'not a valid URL'],
  ['https://exa mple.com/', 'not a valid URL'],
  ['https://example.com:99999/', 'not a valid URL'],
  ['https://example.com\\@example.org/', 'not a valid URL'],
  ['https://example.com/a\nhttps://example.com/b', 'not a valid URL'],
  ['https://example.com/\ud800', 'not a valid URL'],
])('%j is refused: %s', (typed, message) => {
  expect(() => parseAddress(typed)).toThrow(message);
});

test('any text is refused, or names the host that a browser would see', () => {
  const pieces = fc.constantFrom(...'ab.:@/?#%\\ [é', '%2F', 'host', ':80');
  fc.assert(
    fc.property(fc.array(pieces, {maxLength: 14}), parts => {
      const typed = `http://${parts.join('')}`;
      let url: string;
      try {
        url = parseAddress(typed).url;
      } catch (error) {
        return error instanceof Failure;
      }
      const {host, username, password} = new URL(url);
      return host === new URL(typed).host && username + password === '';
    }),
    {seed: 4, numRuns: 3000},
  );
});
