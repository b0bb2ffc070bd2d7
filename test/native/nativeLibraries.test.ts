import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  findCaptures,
  getProjectPath,
  PACKAGE_JSON,
  PROJECT_DIRECTORY,
  readProjectFile,
} from './projectFiles';

interface LinkedLibrary {
  platforms: {
    ios: {podspecPath: string} | null;
    android: {sourceDir: string; libraryName?: string} | null;
  };
}

const runNode = (...args: string[]): string =>
  execFileSync(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });

const nativeLibraryNames = Object.keys(PACKAGE_JSON.dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(getProjectPath('node_modules', name)).some(
      entry => entry.endsWith('.podspec') || entry === 'android',
    ),
);

const codegenLibraries = nativeLibraryNames.flatMap(packageName => {
  const config: {name: string; includesGeneratedCode?: boolean} | undefined =
    JSON.parse(
      readProjectFile('node_modules', packageName, 'package.json'),
    ).codegenConfig;
  return config ? [{...config, packageName}] : [];
});

const linkedLibraries: Record<string, LinkedLibrary> = JSON.parse(
  runNode('node_modules/react-native/cli.js', 'config'),
).dependencies;

test('autolinking finds exactly the native libraries in package.json', () => {
  expect(Object.keys(linkedLibraries).sort()).toEqual(
    [...nativeLibraryNames].sort(),
  );
});

describe.each(Object.entries(linkedLibraries))('%s', (_name, {platforms}) => {
  test('is linked on Android without jcenter(), which Gradle 9 removed, or the pre-AndroidX support library', () => {
    const directory = platforms.android?.sourceDir ?? '';
    const buildScripts = readdirSync(directory)
      .filter(fileName => fileName.startsWith('build.gradle'))
      .map(fileName => readFileSync(join(directory, fileName), 'utf8'));

    expect(buildScripts).toEqual([
      expect.not.stringMatching(/jcenter\(\)|com\.android\.support:/),
    ]);
  });

  test("is linked on iOS and supports the Podfile's deployment target", () => {
    const [deploymentTarget] = findCaptures(
      readProjectFile('ios/Podfile'),
      /platform :ios, '([\d.]+)'/g,
    );
    const minimumVersions = findCaptures(
      readFileSync(platforms.ios?.podspecPath ?? '', 'utf8'),
      /(?:ios(?:,|:| =>)|ios\.deployment_target =|ios_(?:min_)?version =) ['"](\d+\.\d+)/g,
    );

    expect(Math.max(0, ...minimumVersions.map(Number))).toBeLessThanOrEqual(
      Number(deploymentTarget),
    );
  });
});

test('Android autolinking registers every codegen library', () => {
  expect(
    codegenLibraries.map(
      ({packageName}) =>
        linkedLibraries[packageName]?.platforms.android?.libraryName,
    ),
  ).toEqual(codegenLibraries.map(({name}) => name));
});

test('iOS codegen generates the specs of every library that does not ship them', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'downrange-codegen-'));
  try {
    runNode(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=ios',
      `--outputPath=${outputDirectory}`,
    );
    const generatedPaths = readdirSync(outputDirectory, {recursive: true}).join(
      '\n',
    );
    const expectedNames = codegenLibraries
      .filter(({includesGeneratedCode}) => !includesGeneratedCode)
      .map(({name}) => name);

    expect(expectedNames).toContain('rnscreens');
    expect(
      expectedNames.filter(name => !generatedPaths.includes(name)),
    ).toEqual([]);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
});

test.each([
  ['react-native-fs/RNFSManager.m', /\(NSInteger \*\)/],
  ['react-native-tts/ios/TextToSpeech/TextToSpeech.m', /\(BOOL \*\)/],
  [
    'react-native-sensors/ios/RNSensorsOrientation.m',
    /startDeviceMotionUpdatesToQueue/,
  ],
])('the patch of %s is applied', (path, defectPattern) => {
  expect(readProjectFile('node_modules', path)).not.toMatch(defectPattern);
});
