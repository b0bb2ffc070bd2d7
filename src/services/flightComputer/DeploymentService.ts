import isEqual from 'lodash/isEqual';
import {selectIsDeploymentConfigCurrent} from '../../core/flightComputer/deployment.selectors';
import {
  configRead,
  configWriteStarted,
  firmwareUpdateStarted,
  updateChangesReviewed,
} from '../../core/flightComputer/deployment.slice';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {roundToWirePrecision} from '../../formats/deploymentConfigCodec';
import type {Unsubscribe} from '../../utils/Emitter';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {ServiceContext, Startable} from '../ServiceContext';
import type {ArmingController} from './ArmingController';

const READ_RETRY_DELAY_MS = 2000;

export interface ConfigWriteResult {
  /** As encoded on the wire. */
  sentConfig: DeploymentConfig;
  deviceConfig: DeploymentConfig;
  isMatch: boolean;
}

const hasDeploymentConfig = ({identity}: DeviceConnection): boolean =>
  identity.kind === 'flightComputer' && !identity.isInRecoveryMode;

/** Reads and writes deployment settings, and keeps the cached copy equal to the device's. */
export class DeploymentService implements Startable {
  private readonly retryTimeouts = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private readonly writingDeviceIds = new Set<string>();
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly arming: ArmingController,
  ) {}

  start(): void {
    this.unsubscribe = this.context.connections.connected.subscribe(
      connection => this.refreshConfig(connection),
    );
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.retryTimeouts.forEach(timeout => clearTimeout(timeout));
  }

  async readConfig(deviceId: string): Promise<DeploymentConfig> {
    const {store, connections} = this.context;
    const {channel, identity} = connections.requireConnection(deviceId);
    const config = await channel.readSection({section: 'deployment'});
    // A read that was queued ahead of a write returns settings that are about to change.
    if (!this.writingDeviceIds.has(deviceId)) {
      const {firmwareBuild} = identity;
      store.dispatch(configRead({deviceId, config, firmwareBuild}));
    }
    return config;
  }

  /** Writes, reads back and compares. Rejects when blocked, refused or unanswered. */
  async writeConfig(
    deviceId: string,
    config: DeploymentConfig,
  ): Promise<ConfigWriteResult> {
    const {store, connections} = this.context;
    const sentConfig = roundToWirePrecision(config);
    this.arming.assertSafeToConfigure(deviceId);
    const connection = connections.requireConnection(deviceId);
    store.dispatch(configWriteStarted({deviceId}));
    this.writingDeviceIds.add(deviceId);
    try {
      await connection.channel
        .writeSection({section: 'deployment', value: sentConfig})
        .finally(() => this.writingDeviceIds.delete(deviceId));
      const deviceConfig = await this.readConfig(deviceId);
      const isMatch = isEqual(sentConfig, deviceConfig);
      if (isMatch) {
        this.markChangesReviewed(deviceId);
      }
      return {sentConfig, deviceConfig, isMatch};
    } finally {
      // After a failure the device can hold either the old or the new settings.
      this.refreshConfig(connection);
    }
  }

  /** Persists the settings that a read after the firmware update is compared with. */
  async saveConfigBeforeUpdate(deviceId: string): Promise<void> {
    const {store, connections, saveState} = this.context;
    if (hasDeploymentConfig(connections.requireConnection(deviceId))) {
      await this.readConfig(deviceId);
      store.dispatch(firmwareUpdateStarted({deviceId}));
      await saveState();
    }
  }

  markChangesReviewed(deviceId: string): void {
    this.context.store.dispatch(updateChangesReviewed({deviceId}));
  }

  /** Reads until the cached settings are current or the connection closes. */
  private refreshConfig(connection: DeviceConnection): void {
    const {deviceId, channel} = connection;
    const state = this.context.store.getState();
    if (
      !channel.isOpen ||
      !hasDeploymentConfig(connection) ||
      selectIsDeploymentConfigCurrent(state, deviceId)
    ) {
      return;
    }
    this.readConfig(deviceId).catch(() => {
      if (this.unsubscribe !== null && channel.isOpen) {
        clearTimeout(this.retryTimeouts.get(deviceId));
        this.retryTimeouts.set(
          deviceId,
          setTimeout(() => this.refreshConfig(connection), READ_RETRY_DELAY_MS),
        );
      }
    });
  }
}
