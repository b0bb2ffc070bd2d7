import {calibrationScenarios} from './calibrationScenarios';
import {dashboardScenarios} from './dashboardScenarios';
import {deploymentScenarios} from './deploymentScenarios';
import type {Scenario} from './Scenario';

export const flightComputerScenarios: Scenario[] = [
  ...dashboardScenarios,
  ...deploymentScenarios,
  ...calibrationScenarios,
];
