import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpo } from './releaseProject';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_BYTECODE_BYTES = 4_800_000;
const EXPORT_TIMEOUT_MS = 900_000;

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  const outputDirectory = createTemporaryDirectory();
  let bytecode;
  let sourcePaths;

  beforeAll(() => {
    const exportOptions = ['--source-maps', 'external', '--output-dir', outputDirectory];
    runExpo(['export', '--platform', platform, ...exportOptions]);

    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    bytecode = readFileSync(bundlePath);
    sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`)).sources;
  }, EXPORT_TIMEOUT_MS);

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('is Hermes bytecode', () => {
    expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the routes', () => {
    expect(sourcePaths).toContain('/src/app/_layout.jsx');
  });

  test('holds the compiled styles', () => {
    expect(bytecode.includes('--color-accent-solid')).toBe(true);
  });

  test('holds no dev module', () => {
    expect(sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'))).toEqual([]);
  });

  test('is within the size budget', () => {
    expect(bytecode.length).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});

test('the release config requires EXPO_PUBLIC_API_URL', () => {
  const variables = { EXPO_PUBLIC_API_URL: '' };

  expect(() => runExpo(['config'], { variables })).toThrow('EXPO_PUBLIC_API_URL must be');
});
