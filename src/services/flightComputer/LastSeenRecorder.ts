import {
  selectArmRequest,
  selectLastSeenArming,
} from '../../core/flightComputer/arming.selectors';
import {reportExpired} from '../../core/flightComputer/arming.slice';
import {lastSeenRecorded} from '../../core/flightComputer/armingHistory.slice';
import {selectDevice} from '../../core/devices/devices.selectors';
import {selectLatestSample} from '../../core/flightComputer/liveSamples.selectors';
import type {LastSeenArming} from '../../domain/flightComputer/armingState';
import {
  getArmedIndexes,
  isSameArmingReport,
  type TimedSample,
} from '../../domain/flightComputer/liveSample';
import type {Unsubscribe} from '../../utils/Emitter';
import type {ServiceContext, Startable} from '../ServiceContext';
import type {LiveSampleMonitor} from './LiveSampleMonitor';

/** Limits the storage writes that an intermittent contact causes. */
const MIN_CHANGE_INTERVAL_MS = 1000;
const REFRESH_INTERVAL_MS = 30_000;

const getArmedKey = ({channels}: Pick<LastSeenArming, 'channels'>): string =>
  getArmedIndexes(channels).join();

/** Keeps the persisted last-seen arming state current without a write per sample. */
export class LastSeenRecorder implements Startable {
  private readonly recordedAtMsByDeviceId = new Map<string, number>();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly monitor: LiveSampleMonitor,
  ) {}

  start(): void {
    const {store, startListening} = this.context;
    this.subscriptions = [
      this.monitor.samples.subscribe(event => {
        if (this.isRecordDue(event.connection.deviceId, event)) {
          this.recordSample(event.connection.deviceId, event);
        }
      }),
      startListening({
        actionCreator: reportExpired,
        effect: ({payload: {deviceId}}) => {
          const latest = selectLatestSample(store.getState(), deviceId);
          if (latest && selectDevice(store.getState(), deviceId)) {
            this.recordSample(deviceId, latest);
          }
        },
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  private isRecordDue(
    deviceId: string,
    {sample, sampledAtMs}: TimedSample,
  ): boolean {
    const state = this.context.store.getState();
    const lastSeen = selectLastSeenArming(state, deviceId);
    const elapsedMs =
      sampledAtMs - (this.recordedAtMsByDeviceId.get(deviceId) ?? -Infinity);
    if (lastSeen === null || elapsedMs >= REFRESH_INTERVAL_MS) {
      return true;
    }
    if (isSameArmingReport(lastSeen, sample)) {
      return lastSeen.hasUnconfirmedArm && !this.hasUnconfirmedArm(deviceId);
    }
    return (
      elapsedMs >= MIN_CHANGE_INTERVAL_MS ||
      getArmedKey(lastSeen) !== getArmedKey(sample)
    );
  }

  private hasUnconfirmedArm(deviceId: string): boolean {
    return selectArmRequest(this.context.store.getState(), deviceId) !== null;
  }

  private recordSample(
    deviceId: string,
    {sample: {channels, phase}, sampledAtMs}: TimedSample,
  ): void {
    const {store, clock} = this.context;
    const ageMs = clock.getMonotonicMs() - sampledAtMs;
    const lastSeen = {
      channels,
      phase,
      seenAt: clock.getWallTimeMs() - ageMs,
      hasUnconfirmedArm: this.hasUnconfirmedArm(deviceId),
    };
    this.recordedAtMsByDeviceId.set(deviceId, sampledAtMs);
    store.dispatch(lastSeenRecorded({deviceId, lastSeen}));
  }
}
