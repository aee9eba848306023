import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {test} from 'node:test';
import {captures, read, tracked} from './files';

const CODEGEN = 'build/phone/codegen';
const IOS = `${CODEGEN}/build/generated/ios/ReactCodegen`;
const JAVA = `${CODEGEN}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;

const linked = JSON.parse(
  read(`${CODEGEN}/build/generated/autolinking/autolinking.json`),
);

test('the command line finds both projects', () => {
  assert.equal(linked.project.ios.xcodeProject.name, 'Nitpick.xcodeproj');
  assert.equal(linked.project.android.mainActivity, '.MainActivity');
});

for (const [folder, name] of [
  ['media-probe', 'NitpickCore'],
  ['system', 'NitpickSystem'],
  ['billing', 'NitpickBilling'],
]) {
  test(`autolinking finds ${name} on both platforms`, () => {
    const {android, ios} = linked.dependencies[`nitpick-${folder}`].platforms;
    const [packageClass] = captures(android.packageImportPath, / (.+);/g);
    const kotlin = `src/main/java/${packageClass.replaceAll('.', '/')}.kt`;
    assert.ok(existsSync(resolve(android.sourceDir, kotlin)), kotlin);
    assert.equal(ios.podspecPath, resolve(`modules/${folder}/${name}.podspec`));

    const [provider] = captures(
      read(`${IOS}/RCTModuleProviders.mm`),
      new RegExp(`@"${name}": @"(\\w+)"`, 'g'),
    );
    const source = read(`modules/${folder}/ios/${provider}.mm`);
    assert.ok(source.includes(`@implementation ${provider}`));
  });
}

test('autolinking adds the C++ module to the Android build', () => {
  const {android} = linked.dependencies['nitpick-media-probe'].platforms;
  assert.equal(android.libraryName, 'NitpickCoreSpec');
  assert.equal(android.cxxModuleHeaderName, 'NitpickCoreModule');
  const target = `add_library(${android.cxxModuleCMakeListsModuleName} `;
  assert.ok(read(android.cxxModuleCMakeListsPath).includes(target));
});

const objectiveCMethods = (text: string) =>
  captures(text, /^- \(void\)([^;{]+)/gm).map(method =>
    method.replace(/\s/g, ''),
  );

/** As `name(type,type)`, in lower case because Java's primitives are. */
const signatures = (text: string, method: RegExp, type: RegExp) =>
  Array.from(text.matchAll(method), ([, name, parameters]) =>
    `${name}(${captures(parameters, type)})`.toLowerCase(),
  );

/** The methods of the spec that are for the other platform alone. */
const onlyOn = (platform: string, spec: string) =>
  captures(spec, new RegExp(`${platform} only.*\\s+readonly (\\w+)`, 'g'));

for (const name of ['System', 'Billing']) {
  const folder = `modules/${name.toLowerCase()}`;
  const spec = read(`${folder}/spec/NativeNitpick${name}.ts`);

  test(`Objective-C++ has each method that codegen declares for ${name}`, () => {
    const header = read(`${IOS}/Nitpick${name}Spec/Nitpick${name}Spec.h`);
    const [protocol] = captures(header, /@protocol([^@]+)@end/g);
    const written = objectiveCMethods(
      read(`${folder}/ios/Nitpick${name}Module.mm`),
    );
    const absent = objectiveCMethods(protocol)
      .filter(method => !written.includes(method))
      .map(method => method.split(':')[0]);
    assert.deepEqual(absent, onlyOn('Android', spec));
  });

  test(`Kotlin has each method that codegen declares for ${name}`, () => {
    const written = signatures(
      read(tracked(`${folder}/*/${name}Module.kt`)[0]),
      /override fun (\w+)\(([^)]*)\)/g,
      /: (\w+)/g,
    );
    const absent = signatures(
      read(`${JAVA}/NativeNitpick${name}Spec.java`),
      /public (?:abstract )?void (\w+)\(([^)]*)\)/g,
      /(\w+) \w+/g,
    )
      .filter(method => !written.includes(method))
      .map(method => method.split('(')[0]);
    assert.deepEqual(
      absent,
      onlyOn('iOS', spec).map(method => method.toLowerCase()),
    );
  });
}
