import { existsSync, readFileSync } from 'node:fs';
import { expo as appConfig } from '../app.json';
import { packages } from '../package-lock.json';

/** The distinct matches of `pattern` in the given files of every installed package. */
function findInPackages(relativePaths: string[], pattern: RegExp) {
  const matches = Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .flatMap((directory) => relativePaths.map((relativePath) => `${directory}/${relativePath}`))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(pattern) ?? []);
  return [...new Set(matches)].sort();
}

test('the libraries add only the documented Android permissions', () => {
  const permissions = findInPackages(['android/src/main/AndroidManifest.xml'], /android\.permission\.\w+/g);
  expect(
    permissions.filter((permission) => !appConfig.android.blockedPermissions.includes(permission)),
  ).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
});

test("the iOS privacy manifest declares the API categories of the libraries' manifests", () => {
  const manifestPaths = ['ios', 'apple', 'React/Resources', 'third-party-podspecs/boost'].map(
    (directory) => `${directory}/PrivacyInfo.xcprivacy`,
  );
  const declaredTypes = appConfig.ios.privacyManifests.NSPrivacyAccessedAPITypes;
  expect(declaredTypes.map((entry) => entry.NSPrivacyAccessedAPIType)).toEqual(
    findInPackages(manifestPaths, /NSPrivacyAccessedAPICategory\w+/g),
  );
});

test.each(['en', 'pt-BR', 'es'])('iOS gives the reason for each permission in %s', (language) => {
  expect(JSON.parse(readFileSync(appConfig.locales[language], 'utf8')).ios).toEqual({
    NSCameraUsageDescription: expect.stringContaining('Cognate'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Cognate'),
  });
});
