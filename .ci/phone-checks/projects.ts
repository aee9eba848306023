import {parse} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, join} from 'node:path';
import {test} from 'node:test';
import {captures, read, readPlist, tracked} from './files';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  fileRef?: string;
}

const projectText = read('ios/Nitpick.xcodeproj/project.pbxproj');
const objects = parse(projectText).objects as Record<string, XcodeObject>;
const ids = Object.keys(objects);
const info = readPlist('ios/Nitpick/Info.plist');
const appGradle = read('android/app/build.gradle');
const xcconfig = read('ios/Nitpick.xcconfig');

const pathOf = (id: string): string => {
  const parent = ids.find(other => objects[other].children?.includes(id));
  return join(parent ? pathOf(parent) : 'ios', objects[id].path ?? '');
};
const builtPaths = Object.values(objects).flatMap(({fileRef}) =>
  fileRef ? pathOf(fileRef) : [],
);

test('the Xcode project refers only to objects and files that exist', () => {
  const mentioned = captures(projectText, /\b([0-9A-F]{24})\b/g);
  assert.deepEqual(new Set(mentioned), new Set(ids));
  const missing = ids
    .filter(id => objects[id].sourceTree === '<group>')
    .map(pathOf)
    .filter(path => !path.startsWith('ios/Pods') && !existsSync(path));
  assert.deepEqual(missing, []);
});

test('the Xcode project builds each of its sources', () => {
  const sources = tracked('ios/*.swift', 'modules/system/ios/common');
  assert.deepEqual(
    sources.filter(path => !builtPaths.includes(path)),
    [],
  );
});

test("both projects ship the theme's fonts and the icon font", () => {
  const [theme] = captures(read('helpers/theme.ts'), /FONTS = \{([^}]+)\}/g);
  assert.deepEqual(captures(appGradle, /"([\w-]+)": "@.+\.ttf"/g), [
    ...captures(theme, /'(.+)'/g),
    'antoutline',
  ]);
  const files = captures(appGradle, /"(@.+\.ttf)"/g);
  assert.deepEqual(
    info.UIAppFonts,
    files.map(file => basename(file)),
  );
  assert.deepEqual(
    files.filter(file => !builtPaths.includes(`node_modules/${file}`)),
    [],
  );
});

test('a version that is written twice is the same in both places', () => {
  const setting = (name: string) =>
    captures(xcconfig, new RegExp(`^${name} = (.+)`, 'gm'));
  assert.deepEqual(setting('MARKETING_VERSION'), [
    JSON.parse(read('package.json')).version,
  ]);
  assert.deepEqual(
    setting('IPHONEOS_DEPLOYMENT_TARGET'),
    captures(read('modules/local_pod.rb'), /IOS_VERSION = '(.+)'/g),
  );
  const [ours, theirs] = ['android', 'node_modules/@react-native/gradle-plugin']
    .map(folder => read(`${folder}/gradle/wrapper/gradle-wrapper.properties`))
    .map(text => captures(text, /distributionUrl=(.+)/g));
  assert.deepEqual(ours, theirs);
});

test("phones compile the core with the desktop's flags and libraries", () => {
  const [desktop, android, podspec, script] = [
    'cpp/CMakeLists.txt',
    'android/CMakeLists.txt',
    'NitpickCore.podspec',
    'build-libraries.sh',
  ].map(name => read(`modules/media-probe/${name}`));
  for (const flag of captures(desktop, /\s(-[fW][\w=-]+|_\w+=\w+)/g)) {
    assert.ok(android.includes(flag) && podspec.includes(flag), flag);
  }
  for (const name of captures(desktop, /\blib((?:av|sw)\w+)/g)) {
    assert.ok(android.includes(`::${name}`) && script.includes(name), name);
  }
});

test('plain http is allowed in release builds', () => {
  // iOS ignores this key when one of its narrower siblings is present.
  assert.deepEqual(info.NSAppTransportSecurity, {NSAllowsArbitraryLoads: true});
  assert.match(
    read('android/app/src/main/AndroidManifest.xml'),
    /usesCleartextTraffic="true"/,
  );
});

test('no library adds an Android permission', () => {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const text = [...tracked('*/AndroidManifest.xml'), ...libraries]
    .map(read)
    .join();
  const removed = captures(text, /permission\.(\w+)" tools:node="remove"/g);
  const asked = captures(text, /<uses-permission\s[^>]*permission\.(\w+)"/g);
  assert.deepEqual(
    new Set(asked.filter(name => !removed.includes(name))),
    new Set(['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_MEDIA_LOCATION']),
  );
});
