// Runs every step of a release build that needs no Android or Apple SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/release';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|bench|e2e)[/\\]|\.test\.tsx?$/;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const GENERATED_SPEC_FILES = {
  android: ['NativeTillbookBillingSpec.java', 'NativeTillbookPrintSpec.java'],
  ios: ['TillbookSpecs.h'],
};

function runNode(...parameters: string[]): string {
  return execFileSync(process.execPath, parameters, { encoding: 'utf8', maxBuffer: 2 ** 26 });
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function assertEmpty(problem: string, names: string[]): void {
  if (names.length > 0) throw new Error(`${problem}: ${names.join(', ')}`);
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = join('node_modules', packageName);
  if (platform === 'android') return existsSync(join(directory, 'android/src'));
  return readdirSync(directory).some(name => name.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const configuration = JSON.parse(runNode(REACT_NATIVE_CLI, 'config')) as {
    dependencies: Record<string, { platforms: Record<Platform, unknown> } | undefined>;
  };
  // Firebase is linked only when it is configured.
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && !name.startsWith('@react-native-firebase/'),
  );
  for (const platform of PLATFORMS) {
    const nativeNames = packageNames.filter(name => hasNativeCode(name, platform));
    const unlinkedNames = nativeNames.filter(
      name => !configuration.dependencies[name]?.platforms[platform],
    );
    assertEmpty(`Not autolinked on ${platform}`, unlinkedNames);
    console.log(`${platform}: ${nativeNames.length} native packages autolinked`);
  }
}

function checkCodegen(platform: Platform): void {
  const directory = join(OUTPUT_DIRECTORY, platform, 'codegen');
  runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', directory],
    '--forceOutputPath',
  );
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const missingFiles = GENERATED_SPEC_FILES[platform].filter(
    name => !paths.some(path => path.endsWith(name)),
  );
  assertEmpty(`Not generated for ${platform}`, missingFiles);
  console.log(`${platform}: codegen passed`);
}

function buildBundle(platform: Platform): void {
  const bundlePath = join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  runNode(
    REACT_NATIVE_CLI,
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', join(OUTPUT_DIRECTORY, platform, 'assets')],
  );

  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const sourcePaths = sources.map(source => relative('.', resolve(source)));
  // Guards the next check against a source map whose paths have another root.
  if (!sourcePaths.includes('index.js'))
    throw new Error(`${bundlePath}.map does not list index.js`);
  assertEmpty(
    `Development code in the ${platform} bundle`,
    sourcePaths.filter(path => DEVELOPMENT_SOURCE_PATTERN.test(path)),
  );

  const hermesc = join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform] ?? 'linux64-bin/hermesc',
  );
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 2 ** 20).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  mkdirSync(join(OUTPUT_DIRECTORY, platform), { recursive: true });
  checkCodegen(platform);
  buildBundle(platform);
}
