import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export const getProjectPath = (...segments: string[]): string =>
  join(PROJECT_DIRECTORY, ...segments);

export const readProjectFile = (...segments: string[]): string =>
  readFileSync(getProjectPath(...segments), 'utf8');

/** The first capture group of each match. */
export const findCaptures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, capture = '']) => capture);

/** The source of every native adapter, without tests. */
export const ADAPTER_SOURCE = readdirSync(getProjectPath('src/platform/native'))
  .filter(fileName => !fileName.includes('.test.'))
  .map(fileName => readProjectFile('src/platform/native', fileName))
  .join('\n');

export const APP_ID = 'com.downrange.app';
export const APP_NAME: string = JSON.parse(readProjectFile('app.json')).name;
export const PACKAGE_JSON: {
  version: string;
  dependencies: Record<string, string>;
} = JSON.parse(readProjectFile('package.json'));
