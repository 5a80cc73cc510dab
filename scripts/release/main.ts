import path from 'node:path';
import { exportBundles } from './exportBundles';
import { findBundleViolations } from './findBundleViolations';
import { findNativeViolations } from './findNativeViolations';
import { generateNativeConfiguration } from './generateNativeConfiguration';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

async function checkRelease(): Promise<void> {
  const bundles = exportBundles(PROJECT_DIRECTORY);
  for (const { platform, byteCount, sourcePaths } of bundles) {
    console.log(`${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB, ${sourcePaths.length} modules`);
  }

  const nativeConfiguration = await generateNativeConfiguration(PROJECT_DIRECTORY);
  console.log(`Android permissions: ${nativeConfiguration.androidPermissions.join(', ')}`);

  const violations = [...bundles.flatMap(findBundleViolations), ...findNativeViolations(nativeConfiguration)];
  for (const violation of violations) console.error(violation);
  console.log(`Release violations: ${violations.length}`);
  if (violations.length > 0) process.exitCode = 1;
}

void checkRelease();
