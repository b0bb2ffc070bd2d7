import type {Scenario} from './Scenario';

export const voiceScenarios: Scenario[] = [];
