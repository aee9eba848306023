import {createScriptedDownloader} from './scriptedDownloader';

test.each([
  ['completes', 'my clip.mp4', 1],
  ['stalls', 'stalled', 0.5],
  ['fails', 'before the whole file', 0.5],
] as const)('a scripted download %s', async (ending, outcome, fraction) => {
  let reached = 0;
  const result = await createScriptedDownloader(
    ending,
    async () => 'file:///my%20clip.mp4',
    0,
  )
    .download('https://example.com/clip', {
      signal: new AbortController().signal,
      onProgress: (received, total) => (reached = received / total!),
    })
    .then(({displayName}) => displayName, String);
  expect(result).toContain(outcome);
  expect(reached).toBe(fraction);
});
