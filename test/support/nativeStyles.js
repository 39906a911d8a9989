import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { NATIVEWIND_OPTIONS } from '../../config/nativewindOptions';

const TAILWIND_CLI_PATH = require.resolve('tailwindcss/lib/cli');
const { input, inlineRem } = NATIVEWIND_OPTIONS;

function compileStylesheet() {
  return execFileSync(
    process.execPath,
    [TAILWIND_CLI_PATH, '--input', input, '--no-autoprefixer'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Resolves `className` as a phone does, in each test of the file. NativeWind skips that in Jest. */
export function enableNativeStyles() {
  let css;

  beforeAll(() => {
    css = compileStylesheet();
    setupAllComponents();
  });
  beforeEach(() => registerCSS(css, { inlineRem }));
}
