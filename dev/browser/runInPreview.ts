import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import type {Browser} from 'playwright-core';
import {build, createServer, preview} from 'vite';
import {launchChromium} from './launchChromium';

const SERVER_CONFIG = {
  configFile: 'dev/preview/vite.config.mts',
  logLevel: 'error',
} as const;
const WORKER_COUNT = 2;
const TASK_TIMEOUT_MS = 300_000;

export interface BrowserTask {
  name: string;
  run: (browser: Browser, baseUrl: string) => Promise<void>;
}

interface RunningServer {
  baseUrl: string;
  close: () => Promise<void>;
}

/** The server of `npm run dev`. */
export const startDevServer = async (): Promise<RunningServer> => {
  const server = await createServer({
    ...SERVER_CONFIG,
    server: {port: 0, watch: null},
  });
  await server.listen();
  return {
    baseUrl: server.resolvedUrls?.local[0] ?? '',
    close: () => server.close(),
  };
};

/** Serves one bundle, which loads much faster than the dev server's modules. */
export const startBundleServer = async (): Promise<RunningServer> => {
  const outDir = await mkdtemp(join(tmpdir(), 'downrange-preview-'));
  // React reports its warnings only in a development build.
  process.env.NODE_ENV = 'development';
  await build({...SERVER_CONFIG, build: {outDir}});
  const server = await preview({
    ...SERVER_CONFIG,
    build: {outDir},
    preview: {port: 0},
  });
  return {
    baseUrl: server.resolvedUrls?.local[0] ?? '',
    close: async () => {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
};

const rejectAfterTimeout = async (): Promise<never> => {
  await setTimeout(TASK_TIMEOUT_MS, null, {ref: false});
  throw new Error(`Task still running after ${TASK_TIMEOUT_MS} ms`);
};

/** Runs the tasks, prints each result, and sets the exit code to 1 when one fails. */
export const runInPreview = async (
  startServer: () => Promise<RunningServer>,
  tasks: BrowserTask[],
): Promise<void> => {
  const server = await startServer();
  const browser = await launchChromium();
  const queue = [...tasks];
  let failureCount = 0;
  const runWorker = async () => {
    for (let task = queue.shift(); task; task = queue.shift()) {
      try {
        await Promise.race([
          task.run(browser, server.baseUrl),
          rejectAfterTimeout(),
        ]);
        console.log(`ok    ${task.name}`);
      } catch (error) {
        failureCount += 1;
        console.log(`FAIL  ${task.name}\n${String(error)}`);
      }
    }
  };
  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  await browser.close();
  await server.close();
  console.log(`${tasks.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0 || tasks.length === 0) {
    process.exitCode = 1;
  }
};
