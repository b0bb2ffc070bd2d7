import {createScreenScenarios, waitUntilLive} from './flightComputerSetUp';

export const deploymentScenarios = createScreenScenarios('Deployment', [
  {
    name: 'deployment',
    description: 'The default deployment settings',
    isMainScreen: true,
    interactions: {
      invalid: async app => {
        await app.fill('Abort tilt', '200');
        await app.press('Save');
      },
      doubtful: async app => {
        await app.fill('Channel 2 altitude above pad', '60');
        await app.press('Timer');
        await app.press('Save');
      },
      'abort-on-tilt': app => app.scrollTo('Abort on tilt'),
      timer: app => app.press('Timer'),
      saved: async app => {
        await app.fill('Channel 2 altitude above pad', '450');
        await app.press('Save');
      },
      leave: async app => {
        await app.fill('Channel 1 delay', '1');
        await app.press('Back');
      },
    },
  },
  {
    name: 'deployment-mismatch',
    description: 'The device stores another abort tilt than it is sent',
    prepare: computer => {
      computer.alterWrittenDeployment = config => ({
        ...config,
        abortTiltDeg: 80,
      });
    },
    interactions: {error: app => app.press('Save')},
  },
  {
    name: 'deployment-refused',
    description: 'The device refuses every write',
    prepare: ({faults}) => (faults.nackStatuses.writeConfig = 'busy'),
    interactions: {error: app => app.press('Save')},
  },
  {
    name: 'deployment-armed',
    description: 'Locked while a channel is armed',
    options: {armedIndexes: [1, 2]},
  },
  {
    name: 'deployment-unanswered',
    description: 'The device does not answer the read',
    prepare: ({faults}) => (faults.ignoredCommandCount = Infinity),
    interactions: {
      failed: app => app.waitForText('Could not read the settings'),
    },
  },
  {
    name: 'deployment-out-of-range',
    description: 'The settings last read, without a connection',
    prepare: computer => computer.setInRange(false),
  },
  {
    name: 'deployment-recovery-mode',
    description: 'The settings cannot be read after an interrupted update',
    options: {isInRecoveryMode: true},
  },
  {
    name: 'deployment-changed-by-update',
    description: 'A firmware update changed the main altitude',
    prepare: async (computer, harness) => {
      const {deploymentConfig: config} = computer;
      computer.identity.firmwareBuild += 2;
      computer.deploymentConfig = {
        ...config,
        channels: config.channels.map(channel =>
          channel.trigger === 'descentAltitude'
            ? {...channel, thresholdM: 150}
            : channel,
        ),
      };
      computer.reboot();
      await harness.advanceTime(500);
      await waitUntilLive(harness, computer);
    },
  },
]);
