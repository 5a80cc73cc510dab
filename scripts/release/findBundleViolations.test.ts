import { findBundleViolations } from './findBundleViolations';

const VALID_BUNDLE = {
  platform: 'ios',
  byteCount: 4_800_000,
  sourcePaths: ['/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test('accepts a bundle at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test('reports a bundle above the size limit', () => {
  expect(findBundleViolations({ ...VALID_BUNDLE, byteCount: 4_800_001 })).toEqual([
    'Bundle is too large: platform=ios, byteCount=4800001, maximum=4800000',
  ]);
});

test.each(['/dev/index.ts', '/test/builders.ts', '/scripts/release/main.ts', '/src/App.test.tsx'])(
  'reports the module %s',
  (sourcePath) => {
    expect(findBundleViolations({ ...VALID_BUNDLE, sourcePaths: ['/src/App.tsx', sourcePath] })).toEqual([
      `Bundle contains development code: platform=ios, path=${sourcePath}`,
    ]);
  },
);

test('reports source paths in another format', () => {
  expect(findBundleViolations({ ...VALID_BUNDLE, sourcePaths: ['src/App.tsx'] })).toEqual([
    'Bundle lacks the app: platform=ios, path=/src/App.tsx',
  ]);
});
