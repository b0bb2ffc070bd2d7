import {firmwareScenarios} from './firmwareScenarios';
import {recordingScenarios} from './recordingScenarios';
import type {Scenario} from './Scenario';

export const transferScenarios: Scenario[] = [
  ...recordingScenarios,
  ...firmwareScenarios,
];
