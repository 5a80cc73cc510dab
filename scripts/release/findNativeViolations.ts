import type { NativeConfiguration } from './generateNativeConfiguration';

const ALLOWED_ANDROID_PERMISSIONS = ['android.permission.INTERNET', 'com.android.vending.BILLING'];
const DATABASE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

export function findNativeViolations(configuration: NativeConfiguration): string[] {
  const { androidPermissions, allowsAndroidBackup, gradleProperties, infoPlist, hasPrivacyManifest } =
    configuration;
  // iOS asks for a permission only if Info.plist describes its usage. The app needs none.
  const iosPermissions = infoPlist.match(/\w+UsageDescription/g) ?? [];

  const violations = [
    ...androidPermissions.filter((name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name)),
    ...iosPermissions,
  ].map((name) => `Permission is not allowed: name=${name}`);

  for (const name of ALLOWED_ANDROID_PERMISSIONS) {
    if (!androidPermissions.includes(name))
      violations.push(`Permission for billing is missing: name=${name}`);
  }
  if (allowsAndroidBackup) violations.push('Cloud backup is enabled: android:allowBackup must be false');
  if (!gradleProperties.includes(`${DATABASE_SIZE_PROPERTY}=`)) {
    violations.push(`Gradle property is missing: name=${DATABASE_SIZE_PROPERTY}`);
  }
  if (!hasPrivacyManifest) violations.push('Privacy manifest is missing: name=PrivacyInfo.xcprivacy');
  return violations;
}
