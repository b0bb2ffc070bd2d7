import {parseArgs} from 'node:util';
import {SCENARIOS} from '../scenarios/allScenarios';
import type {AppDriver, Scenario} from '../scenarios/Scenario';
import {DEFAULT_PHONE, type PhoneProfile, PreviewPage} from './PreviewPage';
import {
  type BrowserTask,
  runInPreview,
  startBundleServer,
} from './runInPreview';

const OUTPUT_DIRECTORY = 'build/screenshots';

const VARIANTS: Record<string, PhoneProfile> = {
  light: DEFAULT_PHONE,
  dark: {...DEFAULT_PHONE, colorScheme: 'dark'},
  small: {
    ...DEFAULT_PHONE,
    viewport: {width: 320, height: 568},
    safeAreaInsets: {top: 20, bottom: 0},
  },
  imperial: {...DEFAULT_PHONE, query: {units: 'imperial'}},
  tall: {...DEFAULT_PHONE, viewport: {width: 390, height: 1500}},
};
const VARIANTS_FOR_EVERY_SCREEN = ['light', 'dark'];

const {values, positionals} = parseArgs({
  options: {variants: {type: 'string'}},
  allowPositionals: true,
});
const namePattern = new RegExp(positionals[0] ?? '');

const getVariantNames = ({isMainScreen}: Scenario): string[] =>
  values.variants?.split(',') ??
  (isMainScreen ? Object.keys(VARIANTS) : VARIANTS_FOR_EVERY_SCREEN);

const createTask = (
  scenarioName: string,
  fileName: string,
  variantName: string,
  interact?: (app: AppDriver) => Promise<void>,
): BrowserTask => {
  const path = `${OUTPUT_DIRECTORY}/${variantName}/${fileName}.png`;
  const profile = VARIANTS[variantName];
  if (profile === undefined) {
    throw new Error(`Unknown variant ${variantName}`);
  }
  return {
    name: path,
    run: async (browser, baseUrl) => {
      const app = await PreviewPage.open(browser, profile);
      try {
        await app.loadScenario(baseUrl, scenarioName, profile.query);
        await interact?.(app);
        await app.page.screenshot({path});
        app.assertNoErrors();
      } finally {
        await app.page.close();
      }
    },
  };
};

const tasks = SCENARIOS.flatMap(scenario =>
  getVariantNames(scenario).flatMap(variantName => [
    createTask(scenario.name, scenario.name, variantName),
    ...Object.entries(scenario.interactions ?? {}).map(([name, interact]) =>
      createTask(
        scenario.name,
        `${scenario.name}--${name}`,
        variantName,
        interact,
      ),
    ),
  ]),
).filter(({name}) => namePattern.test(name.replace(/.*\/|\.png/g, '')));

void runInPreview(startBundleServer, tasks);
