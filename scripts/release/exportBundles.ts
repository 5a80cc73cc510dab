import { statSync } from 'node:fs';
import path from 'node:path';
import { readJson } from './readJson';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  /** The size of the Hermes bytecode. */
  byteCount: number;
  /** Each module's path from the project directory, such as "/src/App.tsx". */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Bundle['platform'], { bundle: string }>;
}

/** Exports both production bundles to dist/ in `projectDirectory`. */
export function exportBundles(projectDirectory: string): Bundle[] {
  runExpo(projectDirectory, [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
  ]);

  const outputDirectory = path.join(projectDirectory, 'dist');
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json')) as ExportMetadata;
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
    return { platform, byteCount: statSync(bundlePath).size, sourcePaths: sources };
  });
}
