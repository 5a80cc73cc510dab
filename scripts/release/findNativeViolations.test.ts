import { findNativeViolations } from './findNativeViolations';

const VALID_CONFIGURATION = {
  androidPermissions: ['android.permission.INTERNET', 'com.android.vending.BILLING'],
  allowsAndroidBackup: false,
  gradleProperties: 'AsyncStorage_db_size_in_MB=1024',
  infoPlist: '<key>CFBundleName</key>',
  hasPrivacyManifest: true,
};

test('accepts a valid configuration', () => {
  expect(findNativeViolations(VALID_CONFIGURATION)).toEqual([]);
});

test.each([
  [
    'Permission is not allowed: name=android.permission.CAMERA',
    { androidPermissions: [...VALID_CONFIGURATION.androidPermissions, 'android.permission.CAMERA'] },
  ],
  [
    'Permission is not allowed: name=NSCameraUsageDescription',
    { infoPlist: '<key>NSCameraUsageDescription</key>' },
  ],
  [
    'Permission for billing is missing: name=com.android.vending.BILLING',
    { androidPermissions: ['android.permission.INTERNET'] },
  ],
  ['Cloud backup is enabled: android:allowBackup must be false', { allowsAndroidBackup: true }],
  ['Gradle property is missing: name=AsyncStorage_db_size_in_MB', { gradleProperties: '' }],
  ['Privacy manifest is missing: name=PrivacyInfo.xcprivacy', { hasPrivacyManifest: false }],
])('reports "%s"', (expectedViolation, changes) => {
  expect(findNativeViolations({ ...VALID_CONFIGURATION, ...changes })).toEqual([expectedViolation]);
});
