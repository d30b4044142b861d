import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import {AndroidConfig, IOSConfig} from 'expo/config-plugins';
import xcode from 'xcode';
import packageJson from '../../package.json';
import {
  MIC_APP_ID,
  OWN_APP_ID,
} from '../../src/domain/entitlements/siblingRecord';
import {ALL_PRODUCT_IDS} from '../../src/domain/products';
import {PROJECT_ROOT} from '../support/runProgram';
import {readSource} from './support/nativeSources';

const IOS_DIRECTORY = path.join(PROJECT_ROOT, 'ios');

const readPlist = name => plist.parse(readSource(`ios/Emberlark/${name}`));

const readXcodeProject = () =>
  xcode
    .project(path.join(IOS_DIRECTORY, 'Emberlark.xcodeproj/project.pbxproj'))
    .parseSync();

const readManifest = async directory => {
  const manifestPath = path.join(
    PROJECT_ROOT,
    directory,
    'src/main/AndroidManifest.xml',
  );
  const {manifest} =
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest;
};

describe('the Android project', () => {
  test('has the application ID that the unlock record names', async () => {
    expect(
      await AndroidConfig.Package.getApplicationIdAsync(PROJECT_ROOT),
    ).toBe(OWN_APP_ID);
  });

  test('has the version of package.json', () => {
    expect(readSource('android/app/build.gradle')).toContain(
      `versionName '${packageJson.version}'`,
    );
  });

  test('requests only the permissions that the app uses', async () => {
    const manifest = await readManifest('android/app');
    const permissionNames = manifest['uses-permission']
      .map(element => element.$)
      .filter(attributes => attributes['tools:node'] !== 'remove')
      .map(attributes =>
        attributes['android:name'].replace('android.permission.', ''),
      );

    expect(permissionNames.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test("makes the mic app's package visible", async () => {
    const manifest = await readManifest('modules/purchases/android');

    expect(manifest.queries).toEqual([
      {package: [{$: {'android:name': MIC_APP_ID}}]},
    ]);
  });
});

describe('the iOS project', () => {
  test('has the bundle identifier that the unlock record names', () => {
    expect(
      IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(PROJECT_ROOT),
    ).toBe(OWN_APP_ID);
  });

  test('has the version of package.json', () => {
    expect(
      readXcodeProject().getBuildProperty('MARKETING_VERSION', 'Release'),
    ).toBe(packageJson.version);
  });

  test('refers only to source files that exist', () => {
    const filePaths = Object.values(
      readXcodeProject().pbxFileReferenceSection(),
    )
      .map(reference => reference.path)
      .filter(filePath => /^(Emberlark\/|Products)/.test(filePath));

    expect(filePaths).toContain('Emberlark/AppDelegate.swift');
    expect(
      filePaths.filter(
        filePath => !fs.existsSync(path.join(IOS_DIRECTORY, filePath)),
      ),
    ).toEqual([]);
  });

  test.each(['NSMicrophoneUsageDescription', 'NSAppleMusicUsageDescription'])(
    'explains its permission in %s',
    key => {
      expect(readPlist('Info.plist')[key]).toMatch(/^Emberlark .+\.$/);
    },
  );

  test('explains the photo library, which react-native-share links to', () => {
    expect(readPlist('Info.plist').NSPhotoLibraryUsageDescription).toMatch(
      /never opens your photos/,
    );
  });

  test('keeps audio running in the background', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  test('declares the Inter-App Audio node that the shell publishes', () => {
    const [{subtype, manufacturer}] = readPlist('Info.plist').AudioComponents;

    expect(readSource('modules/audio-engine/ios/EmberlarkRemoteIO.mm')).toMatch(
      new RegExp(String.raw`'${subtype}',\s+'${manufacturer}'`),
    );
  });

  test('is entitled to the App Group that holds the unlock records', () => {
    const [groupId] = readPlist('Emberlark.entitlements')[
      'com.apple.security.application-groups'
    ];

    expect(readSource('modules/purchases/ios/UnlockRecords.swift')).toContain(
      `"${groupId}"`,
    );
  });

  test('sells every product as a non-consumable in its StoreKit file', () => {
    const {products} = JSON.parse(readSource('ios/Products.storekit'));

    expect(
      new Set(products.map(({productID, type}) => ({productID, type}))),
    ).toEqual(
      new Set(
        ALL_PRODUCT_IDS.map(productID => ({productID, type: 'NonConsumable'})),
      ),
    );
  });
});
