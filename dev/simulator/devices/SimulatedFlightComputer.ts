import type {AccelerometerCalibration} from '../../../src/domain/flightComputer/accelerometerCalibration';
import {
  DEFAULT_DEPLOYMENT_CONFIG,
  type DeploymentConfig,
} from '../../../src/domain/flightComputer/deploymentConfig';
import {
  type LiveFlightSample,
  PYRO_CHANNEL_INDEXES,
  type PyroChannelState,
} from '../../../src/domain/flightComputer/liveSample';
import type {AckStatus} from '../../../src/protocol/messages';
import {DeploymentController} from '../flight/DeploymentController';
import {encodeAltimeterRecording} from '../flight/encodeFlightRecordings';
import {PAD_STATE} from '../flight/FlightState';
import {type GeneratedFlight, measureFlight} from '../flight/generateFlight';
import type {Rocket} from '../flight/Rocket';
import {readFlightSensors} from '../flight/sensors';
import {LAUNCH_PAD} from '../launchSite';
import {Accelerometer} from './Accelerometer';
import {
  type DeviceEnvironment,
  type DeviceOptions,
  type PhoneMessageOfType,
  SimulatedDevice,
} from './SimulatedDevice';

const TRANSFER_SAMPLE_RATE_HZ = 5;

export interface FlightComputerOptions extends DeviceOptions {
  sampleRateHz?: number;
  deploymentConfig?: DeploymentConfig;
  /** Channels with an igniter connected. Defaults to those that are not off. */
  continuityIndexes?: number[];
  armedIndexes?: number[];
  accelerometerBias?: AccelerometerCalibration;
}

export class SimulatedFlightComputer extends SimulatedDevice {
  readonly accelerometer: Accelerometer;
  readonly channels: PyroChannelState[];
  deploymentConfig: DeploymentConfig;
  sampleRateHz: number;
  isSendingSamples = true;
  /** Replaces fields of every live sample. */
  sampleOverrides: Partial<LiveFlightSample> = {};
  /**
   * Arm and disarm are acknowledged but not executed. With `silent` the samples
   * then stop; with `oldState` they keep reporting the previous state.
   */
  armingFault: 'silent' | 'oldState' | null = null;
  /** Changes written deployment settings before they are stored, so that the read-back differs. */
  alterWrittenDeployment = (config: DeploymentConfig) => config;

  private lastArmingSequence: number | null = null;
  private rocket: Rocket | null = null;

  constructor(options: FlightComputerOptions, environment: DeviceEnvironment) {
    super(
      'flightComputer',
      {name: 'Booster bay', serial: 1042, batteryV: 4.05, ...options},
      environment,
    );
    this.sampleRateHz = options.sampleRateHz ?? 10;
    this.deploymentConfig =
      options.deploymentConfig ?? DEFAULT_DEPLOYMENT_CONFIG;
    this.channels = PYRO_CHANNEL_INDEXES.map(index => ({
      index,
      continuity:
        options.continuityIndexes?.includes(index) ??
        this.isChannelInUse(index),
      armed: options.armedIndexes?.includes(index) ?? false,
      fired: false,
    }));
    this.accelerometer = new Accelerometer(this.random);
    this.accelerometer.bias =
      options.accelerometerBias ?? this.accelerometer.bias;
    this.connected.subscribe(() => this.scheduleSample());
    this.powerChanges.subscribe(() => this.resetVolatileState());
  }

  override get isArmed(): boolean {
    return this.channels.some(({armed}) => armed);
  }

  setChannelState(index: number, changes: Partial<PyroChannelState>): void {
    this.channels
      .filter(channel => channel.index === index)
      .forEach(channel => Object.assign(channel, changes));
  }

  /** Arms every channel that is not off, without a command from the phone. */
  armChannels(): void {
    this.channels.forEach(channel => {
      channel.armed = this.isChannelInUse(channel.index);
    });
  }

  createDeploymentController(): DeploymentController {
    return new DeploymentController(this.deploymentConfig, {
      isChannelArmed: index => this.channels[index - 1]?.armed ?? false,
      fireChannel: index => {
        const hasCharge = this.channels[index - 1]?.continuity ?? false;
        this.setChannelState(index, {fired: true, continuity: false});
        return hasCharge;
      },
    });
  }

  boardRocket(rocket: Rocket, controller: DeploymentController): void {
    const startedAt = this.clockTimeMs;
    this.rocket = rocket;
    rocket.onLanding(() => {
      if (this.rocket === rocket) {
        const flight = measureFlight(
          rocket.trajectory,
          controller,
          this.random,
        );
        this.storeFlight(flight, startedAt);
      }
    });
  }

  /** Stores a recording, as if the device had flown `flight`. */
  storeFlight(flight: GeneratedFlight, startedAt: number | null): void {
    const bytes = encodeAltimeterRecording(flight, this, startedAt);
    this.transfers.storeRecording({startedAt, bytes});
  }

  protected override readSection(
    command: PhoneMessageOfType<'readConfig'>,
  ): void {
    const {sequence, section} = command;
    if (section === 'deployment') {
      this.sendSection(sequence, {section, value: this.deploymentConfig});
    } else if (section === 'calibration') {
      const value = this.accelerometer.calibration;
      this.sendSection(sequence, {section, value});
    } else {
      super.readSection(command);
    }
  }

  protected override writeSection(
    command: PhoneMessageOfType<'writeConfig'>,
  ): AckStatus {
    if (this.isArmed) {
      return 'armed';
    }
    switch (command.section) {
      case 'deployment':
        this.deploymentConfig = this.alterWrittenDeployment(command.value);
        return 'ok';
      case 'calibration':
        this.accelerometer.calibration = command.value;
        return 'ok';
      default:
        return 'unsupported';
    }
  }

  protected override setArmed({
    sequence,
    serial,
    isArmed,
    channelIndexes,
  }: PhoneMessageOfType<'setArmed'>): AckStatus {
    if (serial !== this.serial) {
      return 'wrongSerial';
    }
    if (this.armingFault === 'silent') {
      this.isSendingSamples = false;
    }
    if (this.armingFault === null) {
      this.lastArmingSequence = sequence;
      channelIndexes.forEach(index =>
        this.setChannelState(index, {
          armed: isArmed && this.isChannelInUse(index),
        }),
      );
    }
    return 'ok';
  }

  private isChannelInUse(index: number): boolean {
    return this.deploymentConfig.channels[index - 1]?.trigger !== 'off';
  }

  private resetVolatileState(): void {
    this.lastArmingSequence = null;
    this.rocket = null;
    this.channels.forEach(({index}) =>
      this.setChannelState(index, {armed: false, fired: false}),
    );
  }

  private scheduleSample(): void {
    const rateHz = this.isTransferring
      ? Math.min(this.sampleRateHz, TRANSFER_SAMPLE_RATE_HZ)
      : this.sampleRateHz;
    this.connectionTimers.startTimeout(
      () => {
        if (this.isSendingSamples && !this.identity.isInRecoveryMode) {
          this.sendMessage({type: 'liveSample', sample: this.takeSample()});
        }
        this.scheduleSample();
      },
      Math.round(1000 / rateHz),
    );
  }

  private takeSample(): LiveFlightSample {
    const state = this.rocket?.getState() ?? PAD_STATE;
    const {altitudeM} = this.rocket?.pad ?? LAUNCH_PAD;
    return {
      ...readFlightSensors(state, altitudeM, this.random),
      ...(state.phase === 'pad' && this.accelerometer.readAtRest()),
      serial: this.serial,
      timeMs: this.uptimeMs,
      batteryV: this.batteryV ?? 0,
      phase: state.phase,
      channels: this.channels,
      lastArmingSequence: this.lastArmingSequence,
      ...this.sampleOverrides,
    };
  }
}
