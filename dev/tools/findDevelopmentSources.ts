import {relative, resolve, sep} from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|^src\/.*\.test\.tsx?$/;

/** Returns the source map's `sources` that must not be in a release bundle, relative to the project. */
export const findDevelopmentSources = (
  sources: string[],
  projectDirectory: string,
): string[] =>
  sources
    .map(source =>
      relative(projectDirectory, resolve(projectDirectory, source))
        .split(sep)
        .join('/'),
    )
    .filter(path => DEVELOPMENT_PATH_PATTERN.test(path));
