import {basename} from 'node:path';
import {uriOfPath} from '../media/fileUri';
import type {Services} from '../services/Services';
import {
  failingClip,
  PAL_SPEC,
  passingClip,
  unreadableClip,
} from '../test/fixtures/batch';
import {core} from '../test/support/core';
import {runAutomation, type AutomationRequest} from './automation';
import type {StoreState} from './createStore';

const dispatch = jest.fn();

const run = (request: Partial<AutomationRequest>, pro = true) => {
  const paths = [passingClip(), unreadableClip(), failingClip()];
  const files = paths.map(path => ({
    uri: uriOfPath(path),
    displayName: basename(path),
  }));
  const twin = {...PAL_SPEC, name: 'Twin'};
  const state = {
    entitlement: {current: {pro}},
    specs: {records: [PAL_SPEC, twin, twin]},
  } as StoreState;
  return runAutomation({files, ...request})(dispatch, () => state, {
    core,
  } as Services);
};

it('reports each file in order, and stores nothing', async () => {
  const {text, ...answer} = await run({});
  expect(answer).toEqual({
    fileName: 'Nitpick report.json',
    mimeType: 'application/json',
    failed: 0,
    unreadable: 1,
  });
  expect(JSON.parse(text)).toMatchObject([
    {info: {streams: [{frameRate: 25}]}},
    {item: {displayName: 'zeros.mp4'}, error: "Can't read this file"},
    {info: {streams: [{frameRate: 30}]}},
  ]);
  expect(dispatch).not.toHaveBeenCalled();
});

it.each([' pal MASTER ', JSON.stringify(PAL_SPEC)])(
  'checks against %s',
  async spec => {
    const {text, ...answer} = await run({spec});
    expect(answer).toMatchObject({failed: 1, unreadable: 1});
    expect(JSON.parse(text)).toMatchObject([
      {verdict: 'pass'},
      {verdict: 'fail', lines: []},
      {verdict: 'fail', lines: [{actual: '30.000'}]},
    ]);
  },
);

it('takes a preset by its name, and another format', async () => {
  expect(await run({spec: 'ProRes master', format: 'CSV'})).toMatchObject({
    fileName: 'Nitpick check.csv',
    mimeType: 'text/csv',
    failed: 2,
  });
});

it.each([
  ['part of Nitpick Pro', {}, false],
  ['at least one file', {files: []}, true],
  ['no format "xml"', {format: 'xml'}, true],
  ['no saved spec or preset named "NTSC"', {spec: 'NTSC'}, true],
  ['Several saved specs', {spec: 'Twin'}, true],
])('refuses with "%s"', async (reason, request, isPro) => {
  await expect(run(request, isPro)).rejects.toThrow(reason);
});
