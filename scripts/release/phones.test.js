// All that can be proved of the phone builds with no SDK: linking, settings and the release bundles.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {after, test} from 'node:test';
import {magicLinkPage} from '../../server/auth/magicLinkPage.js';
import {readJson} from '../support/install.js';
import {inProject} from '../support/root.js';
import {startBundle} from './startBundle.js';

const scratch = mkdtempSync(join(tmpdir(), 'tiling-bundles-'));
after(() => rmSync(scratch, {recursive: true}));

const read = path => readFileSync(inProject(path), 'utf8');
const run = (program, ...args) =>
  execFileSync(program, args, {
    cwd: inProject(),
    encoding: 'utf8',
    maxBuffer: 1e8,
    stdio: 'pipe',
  });

const NOT_FOR_PHONES =
  /\.web\.[jt]sx?$|\/testing\/|^(server|web)\/|^node_modules\/(react-native-web|react-dom|idb|html2canvas|workbox-[a-z]+|fastify|kysely)\//;

// The same two commands that Gradle and CocoaPods run.
const linkedOn = platform => {
  const ask = (command, name) =>
    JSON.parse(
      run(
        process.execPath,
        'node_modules/expo/bin/autolinking',
        command,
        '--json',
        '--platform',
        name,
      ),
    );
  return [
    ...Object.keys(ask('react-native-config', platform).dependencies),
    ...ask('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
      ({packageName}) => packageName,
    ),
  ];
};

const hasNativeCode = name =>
  existsSync(inProject(`node_modules/${name}/android/build.gradle`));

// hermesc is published for Linux on x86-64 alone, so on Arm it runs under emulation.
const HERMESC = {
  darwin: ['node_modules/hermes-compiler/hermesc/osx-bin/hermesc'],
  win32: ['node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe'],
  linux: [
    ...(process.arch === 'x64' ? [] : ['qemu-x86_64-static']),
    'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  ],
}[process.platform];

for (const platform of ['ios', 'android']) {
  test(`every native library autolinks on ${platform}`, () => {
    const native = Object.keys(readJson('package.json').devDependencies).filter(
      hasNativeCode,
    );
    const linked = linkedOn(platform);
    assert.ok(native.includes('react-native-camera-kit'));
    assert.deepEqual(
      native.filter(name => !linked.includes(name)),
      [],
    );
  });

  test(`the ${platform} release bundle holds only phone code, loads, and compiles for Hermes`, t => {
    const bundle = join(scratch, `${platform}.js`);
    run(
      process.execPath,
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${join(scratch, platform)}`,
    );
    const sources = JSON.parse(readFileSync(`${bundle}.map`)).sources.map(
      path => relative(inProject(), path),
    );
    assert.ok(sources.includes('src/native/files.js'));
    assert.deepEqual(
      sources.filter(path => NOT_FOR_PHONES.test(path)),
      [],
    );

    assert.ok(
      startBundle(readFileSync(bundle, 'utf8'), bundle).includes('main'),
    );
    run(
      ...HERMESC,
      '-w',
      '-O',
      '-emit-binary',
      '-out',
      `${bundle}.hbc`,
      bundle,
    );
    t.diagnostic(
      `${sources.length} modules, ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`,
    );
  });
}

test('both projects open the links that the server makes', () => {
  const [, scheme] = /href="(\w+):\/\/sign-in/.exec(magicLinkPage('token'));
  assert.ok(
    read('ios/TilingQuotes/Info.plist').includes(`<string>${scheme}</string>`),
  );
  assert.ok(
    read('android/app/src/main/AndroidManifest.xml').includes(
      `android:scheme="${scheme}"`,
    ),
  );
});

test('iOS lists every typeface, and has the version of the package', () => {
  const listed = read('ios/TilingQuotes/Info.plist').match(
    /(?<=fonts\/)[^<]+/g,
  );
  assert.deepEqual(
    listed,
    readdirSync(inProject('src/assets/fonts')).filter(name =>
      name.endsWith('.ttf'),
    ),
  );
  const versions = read('ios/TilingQuotes.xcodeproj/project.pbxproj').match(
    /(?<=MARKETING_VERSION = )[^;]+/g,
  );
  assert.deepEqual([...new Set(versions)], [readJson('package.json').version]);
});
