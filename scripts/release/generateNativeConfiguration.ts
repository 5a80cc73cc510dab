import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { readJson } from './readJson';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

export interface NativeConfiguration {
  /** Requested by the app or by an installed package, and not blocked. */
  androidPermissions: string[];
  allowsAndroidBackup: boolean;
  gradleProperties: string;
  infoPlist: string;
  hasPrivacyManifest: boolean;
}

function findPackageManifestPaths(projectDirectory: string): string[] {
  const { packages } = readJson(path.join(projectDirectory, 'package-lock.json')) as { packages: object };
  return Object.keys(packages)
    .map((packagePath) => path.join(projectDirectory, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Applies the rule of Gradle's manifest merger: the union of all permissions, less those marked "remove". */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions];
}

async function readConfiguration(
  projectDirectory: string,
  outputDirectory: string,
): Promise<NativeConfiguration> {
  const getPath = (relativePath: string) => path.join(outputDirectory, relativePath);
  const appManifest = await readAndroidManifestAsync(getPath('android/app/src/main/AndroidManifest.xml'));
  const packageManifests = await Promise.all(
    findPackageManifestPaths(projectDirectory).map(readAndroidManifestAsync),
  );
  return {
    androidPermissions: mergePermissions([appManifest, ...packageManifests]),
    allowsAndroidBackup: getMainApplicationOrThrow(appManifest).$['android:allowBackup'] !== 'false',
    gradleProperties: readFileSync(getPath('android/gradle.properties'), 'utf8'),
    infoPlist: readFileSync(getPath('ios/Canasta/Info.plist'), 'utf8'),
    hasPrivacyManifest: existsSync(getPath('ios/Canasta/PrivacyInfo.xcprivacy')),
  };
}

/** Runs prebuild in a temporary directory, and reads the settings of the generated native projects. */
export async function generateNativeConfiguration(projectDirectory: string): Promise<NativeConfiguration> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'canasta-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(projectDirectory, name), path.join(outputDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.join(projectDirectory, 'node_modules'),
      path.join(outputDirectory, 'node_modules'),
      'junction',
    );
    runExpo(outputDirectory, ['prebuild', '--no-install']);
    return await readConfiguration(projectDirectory, outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
