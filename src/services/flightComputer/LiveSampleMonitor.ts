import throttle from 'lodash/throttle';
import {
  reportChanged,
  reportExpired,
} from '../../core/flightComputer/arming.slice';
import {samplesReceived} from '../../core/flightComputer/liveSamples.slice';
import {
  isSameArmingReport,
  isSampleFresh,
  SAMPLE_FRESHNESS_MS,
  type TimedSample,
} from '../../domain/flightComputer/liveSample';
import {SampleTimeEstimator} from '../../domain/devices/SampleTimeEstimator';
import {Emitter, type Unsubscribe} from '../../utils/Emitter';
import type {
  DeviceConnection,
  ReceivedMessage,
} from '../bluetooth/ConnectionManager';
import type {ServiceContext, Startable} from '../ServiceContext';

const PUBLISH_INTERVAL_MS = 100;

export interface SampleEvent extends TimedSample {
  connection: DeviceConnection;
  isFresh: boolean;
}

interface SampleStream {
  estimator: SampleTimeEstimator;
  latestSampledAtMs: number;
  expiryTimeout: ReturnType<typeof setTimeout> | null;
}

/**
 * Dates each live sample and publishes it. Readings are coalesced; a change of
 * a channel, of the phase or of freshness is dispatched at once.
 */
export class LiveSampleMonitor implements Startable {
  /** Emits every sample except duplicates, after any change of its report is in the store. */
  readonly samples = new Emitter<SampleEvent>();

  private readonly streamsByDeviceId = new Map<string, SampleStream>();
  private unpublishedSamples: Record<string, TimedSample> = {};
  private subscriptions: Unsubscribe[] = [];
  private readonly schedulePublication = throttle(
    () => this.publishSamples(),
    PUBLISH_INTERVAL_MS,
  );

  constructor(private readonly context: ServiceContext) {}

  start(): void {
    const {messages, disconnected} = this.context.connections;
    this.subscriptions = [
      messages.subscribe(received => this.handleMessage(received)),
      disconnected.subscribe(({deviceId}) => this.closeStream(deviceId)),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.schedulePublication.cancel();
    this.streamsByDeviceId.forEach(stream => this.clearExpiry(stream));
  }

  private handleMessage(received: ReceivedMessage): void {
    const {connection, message, receivedAtMs} = received;
    if (message.type !== 'liveSample') {
      return;
    }
    const {deviceId} = connection;
    const {sample} = message;
    const stream = this.getStream(deviceId);
    const sampledAtMs = stream.estimator.estimateSampleTime(
      sample.timeMs,
      receivedAtMs,
    );
    if (sampledAtMs === null) {
      return;
    }
    const timedSample = {sample, sampledAtMs};
    const isFresh = isSampleFresh(timedSample, receivedAtMs);
    stream.latestSampledAtMs = sampledAtMs;
    this.unpublishedSamples[deviceId] = timedSample;
    this.schedulePublication();
    if (isFresh) {
      this.publishReportChange(deviceId, timedSample);
    }
    if (!isFresh || stream.expiryTimeout === null) {
      this.checkExpiry(deviceId, stream);
    }
    this.samples.emit({connection, sample, sampledAtMs, isFresh});
  }

  private getStream(deviceId: string): SampleStream {
    let stream = this.streamsByDeviceId.get(deviceId);
    if (stream === undefined) {
      stream = {
        estimator: new SampleTimeEstimator(
          () => this.context.clock.totalJumpMs,
        ),
        latestSampledAtMs: -Infinity,
        expiryTimeout: null,
      };
      this.streamsByDeviceId.set(deviceId, stream);
    }
    return stream;
  }

  private publishReportChange(deviceId: string, {sample}: TimedSample): void {
    const {store} = this.context;
    const report = store.getState().arming.reportByDeviceId[deviceId];
    if (report === undefined || !isSameArmingReport(report, sample)) {
      const {channels, phase} = sample;
      this.publishSamples();
      store.dispatch(reportChanged({deviceId, report: {channels, phase}}));
    }
  }

  private publishSamples(): void {
    const samples = this.unpublishedSamples;
    if (Object.keys(samples).length > 0) {
      this.unpublishedSamples = {};
      this.context.store.dispatch(samplesReceived(samples));
    }
  }

  /** One timer per freshness period, which costs less than one per sample. */
  private checkExpiry(deviceId: string, stream: SampleStream): void {
    const {clock, ticker, store} = this.context;
    this.clearExpiry(stream);
    const remainingMs =
      stream.latestSampledAtMs + SAMPLE_FRESHNESS_MS - clock.getMonotonicMs();
    if (remainingMs > 0) {
      stream.expiryTimeout = setTimeout(
        () => this.checkExpiry(deviceId, stream),
        remainingMs,
      );
    } else if (deviceId in store.getState().arming.reportByDeviceId) {
      ticker.publishTime();
      store.dispatch(reportExpired({deviceId}));
    }
  }

  private clearExpiry(stream: SampleStream): void {
    clearTimeout(stream.expiryTimeout ?? undefined);
    stream.expiryTimeout = null;
  }

  private closeStream(deviceId: string): void {
    const stream = this.streamsByDeviceId.get(deviceId);
    if (stream) {
      this.clearExpiry(stream);
      this.streamsByDeviceId.delete(deviceId);
      this.publishSamples();
      this.context.store.dispatch(reportExpired({deviceId}));
    }
  }
}
