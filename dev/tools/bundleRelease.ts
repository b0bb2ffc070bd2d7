// Builds the release bundles of both platforms under build/, and compiles them to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {findDevelopmentSources} from './findDevelopmentSources';

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (executablePath: string, args: string[]): void => {
  execFileSync(executablePath, args, {stdio: ['ignore', 'ignore', 'inherit']});
};

const formatFileSize = (path: string): string =>
  `${(statSync(path).size / 1e6).toFixed(2)} MB`;

const bundlePlatform = (platform: string, hermescPath: string): void => {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  // Gradle and Xcode also leave minification to hermesc.
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development sources:\n${developmentSources.join('\n')}`,
    );
  }

  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} bytecode`,
  );
};

const hermescPath = HERMESC_PATHS[process.platform];
if (hermescPath === undefined) {
  throw new Error(`hermes-compiler has no binary for ${process.platform}`);
}
for (const platform of PLATFORMS) {
  bundlePlatform(
    platform,
    join('node_modules/hermes-compiler/hermesc', hermescPath),
  );
}
