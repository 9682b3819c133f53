import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const EXPECTED_FONT_COUNT = 4;

interface PlatformMetadata {
  bundle: string;
  assets: { ext: string }[];
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles(): Record<string, PlatformMetadata> {
  // Expo has no Hermes compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'expo',
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    },
  );
  return readJson<{ fileMetadata: Record<string, PlatformMetadata> }>('metadata.json').fileMetadata;
}

function checkBundle(platform: string, { bundle, assets }: PlatformMetadata): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.includes('/src/app/App.tsx'),
    `the ${platform} source map lacks /src/app/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `the ${platform} bundle contains dev/`,
  );

  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `the ${platform} export has ${fontCount} fonts`);

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${size} bytes, limit ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${size} bytes, ${fontCount} fonts, nothing from dev/`);
}

for (const [platform, metadata] of Object.entries(exportBundles())) checkBundle(platform, metadata);
