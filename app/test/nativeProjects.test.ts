import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { dependencies } from '../package.json';

const APP_DIRECTORY = resolve(__dirname, '..');
const XCODE_PROJECT = 'ios/Ankpath.xcodeproj/project.pbxproj';

function readProjectFile(path: string) {
  return readFileSync(join(APP_DIRECTORY, path), 'utf8');
}

function findPackageDirectory(name: string) {
  return ['node_modules', '../node_modules']
    .map(root => join(APP_DIRECTORY, root, name))
    .find(existsSync);
}

const nativePackages = Object.keys(dependencies).filter(
  name => name !== 'react-native' && existsSync(join(findPackageDirectory(name), 'android')),
);

describe('autolinking', () => {
  let config;
  beforeAll(() => {
    const cliPath = join(findPackageDirectory('react-native'), 'cli.js');
    config = JSON.parse(
      execFileSync(process.execPath, [cliPath, 'config'], { cwd: APP_DIRECTORY }),
    );
  });

  test.each(nativePackages)('finds %s for both platforms', name => {
    const { android, ios } = config.dependencies[name].platforms;

    expect([android.sourceDir, ios.podspecPath].map(existsSync)).toEqual([true, true]);
  });

  test('gives CocoaPods a path that holds its React Native script', () => {
    expect(existsSync(join(config.reactNativePath, 'scripts/react_native_pods.rb'))).toBe(true);
  });

  test('uploads iOS symbols only if there is a Firebase project', () => {
    const { scriptPhases } =
      config.dependencies['@react-native-firebase/crashlytics'].platforms.ios;

    expect(scriptPhases.length > 0).toBe(
      existsSync(join(APP_DIRECTORY, 'ios/GoogleService-Info.plist')),
    );
  });
});

test.each([
  ['android/settings.gradle', 'android'],
  ['android/app/build.gradle', 'android/app'],
  [XCODE_PROJECT, 'ios'],
])('every relative path in %s exists', (file, baseDirectory) => {
  const paths = readProjectFile(file).match(/(?<=["'])\.\.\/[^"']+/g);

  expect(paths.filter(path => !existsSync(join(APP_DIRECTORY, baseDirectory, path)))).toEqual([]);
});

test.each([XCODE_PROJECT, 'ios/Ankpath/Info.plist'])('%s lists every font', file => {
  const fontFiles = readdirSync(join(APP_DIRECTORY, 'src/assets/fonts')).filter(name =>
    name.endsWith('.otf'),
  );

  expect(fontFiles.filter(name => !readProjectFile(file).includes(name))).toEqual([]);
});

test("every library's Android permission is either declared or removed", () => {
  const libraryPermissions = nativePackages
    .map(name => join(findPackageDirectory(name), 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  expect(libraryPermissions.filter(permission => !manifest.includes(permission))).toEqual([]);
});
