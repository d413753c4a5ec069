import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { defineCheck } from './assertions';
import { runExpo } from './runExpo';
import { ROOT_DIRECTORY, SOUND_DIRECTORY } from '../paths';
import { readJson } from '../readJson';
import { createTemporaryDirectory } from '../temporaryDirectory';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The part of the export's metadata.json that is read. Paths are relative to the export. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const MAX_BUNDLE_MB = 6;
const MAX_ASSETS_MB = 25;

/** Native resources are not in the export, but count towards the asset budget. */
const BACKUP_SOUND_PATHS = {
  ios: path.join(SOUND_DIRECTORY, 'backup_alarm_ios.wav'),
  android: path.join(SOUND_DIRECTORY, 'backup_alarm_android.ogg'),
};

function measureSizeMb(filePaths: string[]): number {
  return [...new Set(filePaths)].reduce((sum, filePath) => sum + statSync(filePath).size, 0) / 1e6;
}

/** Returns the bundled modules' paths, relative to the project root. */
function listSources(bundlePath: string): string[] {
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  return sources.map((source) => source.replace(/^\//, ''));
}

function definePlatformChecks(exportDirectory: string, platform: Platform): void {
  const metadata = readJson(path.join(exportDirectory, 'metadata.json')) as ExportMetadata;
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const assetPaths = assets.map((asset) => path.join(exportDirectory, asset.path));
  const bundleMb = measureSizeMb([bundlePath]);
  const assetsMb = measureSizeMb([...assetPaths, BACKUP_SOUND_PATHS[platform]]);
  const sources = listSources(bundlePath);

  defineCheck(`${platform}: the bundle is Hermes bytecode`, () => {
    assert.equal(path.extname(bundlePath), '.hbc');
  });

  defineCheck(
    `${platform}: the bundle is under ${MAX_BUNDLE_MB} MB (${bundleMb.toFixed(2)} MB)`,
    () => {
      assert.ok(bundleMb < MAX_BUNDLE_MB, `bundleMb must be under ${MAX_BUNDLE_MB}`);
    },
  );

  defineCheck(
    `${platform}: the assets are under ${MAX_ASSETS_MB} MB (${assetsMb.toFixed(2)} MB)`,
    () => {
      assert.ok(assetsMb < MAX_ASSETS_MB, `assetsMb must be under ${MAX_ASSETS_MB}`);
    },
  );

  // This confirms the path format on which the next check depends.
  defineCheck(`${platform}: the source map lists app/App.tsx`, () => {
    assert.ok(
      sources.includes('app/App.tsx'),
      `sources begins with ${sources.slice(0, 10).join(', ')}`,
    );
  });

  defineCheck(`${platform}: none of the ${sources.length} sources is from dev/`, () => {
    assert.deepEqual(
      sources.filter((source) => source.startsWith('dev/')),
      [],
    );
  });
}

const exportDirectory = createTemporaryDirectory();
runExpo(ROOT_DIRECTORY, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  exportDirectory,
]);
for (const platform of PLATFORMS) definePlatformChecks(exportDirectory, platform);
