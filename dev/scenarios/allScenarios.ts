import {deviceScenarios} from './deviceScenarios';
import {flightComputerScenarios} from './flightComputerScenarios';
import {radioScenarios} from './radioScenarios';
import {recoveryScenarios} from './recoveryScenarios';
import {reviewScenarios} from './reviewScenarios';
import {transferScenarios} from './transferScenarios';
import {voiceScenarios} from './voiceScenarios';
import type {Scenario} from './Scenario';

export const DEFAULT_SCENARIO_NAME = 'clean-install';

export const SCENARIOS: Scenario[] = [
  ...deviceScenarios,
  ...recoveryScenarios,
  ...flightComputerScenarios,
  ...voiceScenarios,
  ...reviewScenarios,
  ...transferScenarios,
  ...radioScenarios,
];
