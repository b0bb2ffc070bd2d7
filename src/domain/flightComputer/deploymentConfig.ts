export const DEPLOYMENT_TRIGGERS = [
  'off',
  'apogee',
  'descentAltitude',
  'timeAfterEvent',
  'burnout',
] as const;
export type DeploymentTrigger = (typeof DEPLOYMENT_TRIGGERS)[number];

export const TIMER_EVENTS = ['liftoff', 'burnout', 'apogee'] as const;
export type TimerEvent = (typeof TIMER_EVENTS)[number];

/** Each channel fires `delayS` after its trigger condition is met. */
export type ChannelDeployment = {index: number} & (
  | {trigger: 'off'}
  | {trigger: 'apogee' | 'burnout'; delayS: number}
  | {trigger: 'descentAltitude'; thresholdM: number; delayS: number}
  | {trigger: 'timeAfterEvent'; event: TimerEvent; delayS: number}
);

export interface DeploymentConfig {
  /** Always four entries, in index order. */
  channels: ChannelDeployment[];
  isAbortOnTiltEnabled: boolean;
  abortTiltDeg: number;
  abortWindowS: number;
}

export const DEPLOYMENT_LIMITS = {
  thresholdM: {min: 0, max: 30_000},
  delayS: {min: 0, max: 60},
  abortTiltDeg: {min: 10, max: 180},
  abortWindowS: {min: 0.5, max: 10},
} as const;

export const DEFAULT_DEPLOYMENT_CONFIG: DeploymentConfig = {
  channels: [
    {index: 1, trigger: 'apogee', delayS: 0},
    {index: 2, trigger: 'descentAltitude', thresholdM: 200, delayS: 0},
    {index: 3, trigger: 'off'},
    {index: 4, trigger: 'off'},
  ],
  isAbortOnTiltEnabled: true,
  abortTiltDeg: 90,
  abortWindowS: 2,
};

export const getUsedChannelIndexes = ({channels}: DeploymentConfig): number[] =>
  channels.filter(({trigger}) => trigger !== 'off').map(({index}) => index);
