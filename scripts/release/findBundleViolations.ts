import type { Bundle } from './exportBundles';

const MAX_BYTE_COUNT = 4_800_000;
const DEVELOPMENT_PATH = /^\/(dev|scripts|test)\/|^\/src\/.*\.test\.tsx?$/;
const APP_PATH = '/src/App.tsx';

export function findBundleViolations({ platform, byteCount, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath))
    .map((sourcePath) => `Bundle contains development code: platform=${platform}, path=${sourcePath}`);

  // Also fails if the source map changes its path format, in which `DEVELOPMENT_PATH` would match nothing.
  if (!sourcePaths.includes(APP_PATH)) {
    violations.push(`Bundle lacks the app: platform=${platform}, path=${APP_PATH}`);
  }
  if (byteCount > MAX_BYTE_COUNT) {
    violations.push(
      `Bundle is too large: platform=${platform}, byteCount=${byteCount}, maximum=${MAX_BYTE_COUNT}`,
    );
  }
  return violations;
}
