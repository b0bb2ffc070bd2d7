import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {EndToEndFlow} from '../scenarios/Scenario';
import {DEFAULT_PHONE, PreviewPage} from './PreviewPage';
import {
  type BrowserTask,
  runInPreview,
  startBundleServer,
  startDevServer,
} from './runInPreview';

const FLOW_DIRECTORY = join(__dirname, 'endToEnd');

const loadFlows = async (fileName: string): Promise<EndToEndFlow[]> => {
  const url = pathToFileURL(join(FLOW_DIRECTORY, fileName)).href;
  return ((await import(url)) as {flows: EndToEndFlow[]}).flows;
};

const createTask = ({name, scenario, run}: EndToEndFlow): BrowserTask => ({
  name,
  run: async (browser, baseUrl) => {
    const app = await PreviewPage.open(browser, DEFAULT_PHONE);
    try {
      await app.loadScenario(baseUrl, scenario);
      await run(app);
      app.assertNoErrors();
    } finally {
      await app.page.close();
    }
  },
});

const WORKBENCH_TASK: BrowserTask = {
  name: 'the dev server opens on a clean install beside the control panel',
  run: async (browser, baseUrl) => {
    const app = await PreviewPage.open(browser, {
      ...DEFAULT_PHONE,
      viewport: {width: 1280, height: 900},
    });
    const {page} = app;
    page.setDefaultTimeout(0);
    await page.goto(baseUrl);
    await page.frameLocator('iframe').getByText('No devices yet').waitFor();
    await page.getByRole('button', {name: 'Launch', exact: true}).click();
    app.assertNoErrors();
    await page.close();
  },
};

const runFlows = async (namePattern: RegExp): Promise<void> => {
  const flows = await Promise.all(readdirSync(FLOW_DIRECTORY).map(loadFlows));
  const tasks = flows.flat().map(createTask);
  await runInPreview(startDevServer, [WORKBENCH_TASK]);
  await runInPreview(
    startBundleServer,
    tasks.filter(({name}) => namePattern.test(name)),
  );
};

void runFlows(new RegExp(process.argv[2] ?? ''));
