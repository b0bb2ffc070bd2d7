import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {EndToEndFlow} from '../scenarios/Scenario';
import {DEFAULT_PHONE, PreviewPage} from './PreviewPage';
import {type BrowserTask, runInPreview, startDevServer} from './runInPreview';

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

const runFlows = async (namePattern: RegExp): Promise<void> => {
  const flows = await Promise.all(readdirSync(FLOW_DIRECTORY).map(loadFlows));
  const tasks = flows.flat().map(createTask);
  await runInPreview(
    startDevServer,
    tasks.filter(({name}) => namePattern.test(name)),
  );
};

void runFlows(new RegExp(process.argv[2] ?? ''));
