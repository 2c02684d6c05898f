import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { DEV_SECRETS, FIREBASE_OPTIONS } from '@/dev/environment';
import { TEST_PASSWORD } from '@/dev/test-logins';
import { CALLABLE_NAMES } from '@/domain/contracts/app-operations';
import { runExpoExport } from '../support/web-stack';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
  EXPO_PUBLIC_ACCOUNT_APP_URL: 'bank://home',
  EXPO_PUBLIC_ACCOUNT_WEBSITE_URL: 'https://bank.example',
};
const DEV_STRINGS = [
  TEST_PASSWORD,
  'lowcash',
  ...Object.values(FIREBASE_OPTIONS),
  ...Object.values(DEV_SECRETS),
];
const EXPORT_DIRECTORY = '.cache/release';

beforeAll(async () => {
  execFileSync('npm', ['run', 'build:functions'], { stdio: 'pipe' });
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpoExport(
    '.',
    [
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      EXPORT_DIRECTORY,
      '--source-maps',
      ...bytecodeArgs,
    ],
    SETTINGS,
  );
});

function readBundle(directory) {
  const mapPath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources, sourcesContent } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const ownModules = sources
    .map((path, index) => ({ path, content: sourcesContent[index] ?? '' }))
    .filter(({ path }) => !path.includes('node_modules'));
  return { bytes: readFileSync(mapPath.replace(/\.map$/, '')), ownModules };
}

describe.each([
  `${EXPORT_DIRECTORY}/_expo/static/js/ios`,
  `${EXPORT_DIRECTORY}/_expo/static/js/android`,
  'functions/dist',
])('the bundle in %s', (directory) => {
  test('holds product modules and none from dev/ or test/', () => {
    const paths = readBundle(directory).ownModules.map(({ path }) => path);
    expect(paths).toContainEqual(expect.stringContaining('domain/orders/validate.ts'));
    expect(paths.filter((path) => /(^|\/)(dev|test)\//.test(path))).toEqual([]);
  });

  test('holds no test login or dev secret', () => {
    const { bytes } = readBundle(directory);
    console.log(`${directory}: ${(bytes.length / 1e6).toFixed(1)} MB`);
    expect(DEV_STRINGS.filter((text) => bytes.includes(text))).toEqual([]);
  });

  test('names no emulator in its own modules', () => {
    const { ownModules } = readBundle(directory);
    expect(
      ownModules
        .filter(({ content }) =>
          /127\.0\.0\.1|localhost|connect\w+Emulator|_EMULATOR/.test(content),
        )
        .map(({ path }) => path),
    ).toEqual([]);
  });
});

test('the functions bundle loads and exports every function', () => {
  const output = execFileSync(
    process.execPath,
    ['--print', 'Object.keys(require("./functions/dist")).join()'],
    { encoding: 'utf8' },
  );
  expect(output.trim().split(',').sort()).toEqual(
    [...CALLABLE_NAMES, 'bankFeed', 'alertWritten', 'maintenance'].sort(),
  );
});
