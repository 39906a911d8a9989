import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://help.example.org',
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
  NODE_ENV: 'production',
};

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'neighborly-help-'));
}

/** Copies what `expo prebuild` reads, because it rewrites package.json in its project. */
export function copyPrebuildInputs(projectDirectory) {
  for (const name of ['app.config.js', 'assets', 'config', 'package.json', 'src/constants']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
}

/** Throws an Error that includes stderr when the command fails. */
export function runExpo(commandArguments, { cwd = ROOT_DIRECTORY, variables } = {}) {
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), commandArguments, {
    cwd,
    env: { ...process.env, ...RELEASE_VARIABLES, ...variables },
    stdio: 'pipe',
  });
}
