import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {type Browser, chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromiumPath = (): string => {
  const path =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(candidate => existsSync(candidate));
  if (path === undefined) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return path;
};

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
