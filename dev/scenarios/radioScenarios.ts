import {changeChannelScenarios} from './changeChannelScenarios';
import {channelListScenarios} from './channelListScenarios';
import {clockSyncScenarios} from './clockSyncScenarios';
import type {Scenario} from './Scenario';
import {trackerOptionsScenarios} from './trackerOptionsScenarios';

export const radioScenarios: Scenario[] = [
  ...channelListScenarios,
  ...changeChannelScenarios,
  ...trackerOptionsScenarios,
  ...clockSyncScenarios,
];
