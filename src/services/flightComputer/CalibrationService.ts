import floor from 'lodash/floor';
import isEqual from 'lodash/isEqual';
import {selectConfigurationBlockReason} from '../../core/flightComputer/arming.selectors';
import {selectCalibrationProgress} from '../../core/flightComputer/calibration.selectors';
import {
  calibrationClosed,
  type CalibrationProgress,
  calibrationProgressed,
} from '../../core/flightComputer/calibration.slice';
import type {
  AccelerometerCalibration,
  Vector3,
} from '../../domain/flightComputer/accelerometerCalibration';
import {
  CALIBRATION_FACES,
  isOnFace,
} from '../../domain/flightComputer/calibrationFaces';
import {
  computeCalibration,
  isSameCalibration,
} from '../../domain/flightComputer/computeCalibration';
import {StillnessDetector} from '../../domain/flightComputer/StillnessDetector';
import type {Unsubscribe} from '../../utils/Emitter';
import {getUserMessage, UserFacingError} from '../../utils/errors';
import type {ServiceContext, Startable} from '../ServiceContext';
import type {ArmingController} from './ArmingController';
import type {LiveSampleMonitor, SampleEvent} from './LiveSampleMonitor';

const MIN_STILL_DURATION_MS = 400;
const FACE_DURATION_MS = 2000;

interface CalibrationRun {
  detector: StillnessDetector;
  faceMeansG: Vector3[];
  /** Read once: after a write whose ack was lost, the device no longer holds it. */
  previousCalibration: AccelerometerCalibration | null;
}

const createFaceProgress = (faceIndex: number): CalibrationProgress =>
  faceIndex < CALIBRATION_FACES.length
    ? {
        step: 'measuring',
        faceIndex,
        isStill: false,
        isOriented: false,
        faceFraction: 0,
      }
    : {step: 'measured', errorMessage: null};

/** Measures six faces from the live samples. Only `saveCalibration` writes to the device. */
export class CalibrationService implements Startable {
  private readonly runsByDeviceId = new Map<string, CalibrationRun>();
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly monitor: LiveSampleMonitor,
    private readonly arming: ArmingController,
  ) {}

  start(): void {
    this.unsubscribe = this.monitor.samples.subscribe(event =>
      this.measureSample(event),
    );
  }

  stop(): void {
    this.unsubscribe?.();
    this.runsByDeviceId.clear();
  }

  /** Throws a UserFacingError when calibration is blocked. */
  startCalibration(deviceId: string): void {
    this.arming.assertSafeToConfigure(deviceId);
    this.runsByDeviceId.set(deviceId, {
      detector: new StillnessDetector(),
      faceMeansG: [],
      previousCalibration: null,
    });
    this.publishProgress(deviceId, createFaceProgress(0));
  }

  /** Discards the measurements. */
  closeCalibration(deviceId: string): void {
    this.runsByDeviceId.delete(deviceId);
    this.context.store.dispatch(calibrationClosed({deviceId}));
  }

  /** Writes and reads back. The store reports the outcome; a failure keeps the measurements. */
  async saveCalibration(deviceId: string): Promise<void> {
    const run = this.runsByDeviceId.get(deviceId);
    const state = this.context.store.getState();
    if (
      !run ||
      selectCalibrationProgress(state, deviceId)?.step !== 'measured'
    ) {
      return;
    }
    this.publishProgress(deviceId, {step: 'saving'});
    const outcome = await this.writeCalibration(deviceId, run).catch(
      (error): CalibrationProgress => ({
        step: 'measured',
        errorMessage: getUserMessage(error, 'The device did not confirm it.'),
      }),
    );
    if (this.runsByDeviceId.get(deviceId) === run) {
      this.publishProgress(deviceId, outcome);
    }
  }

  private async writeCalibration(
    deviceId: string,
    run: CalibrationRun,
  ): Promise<CalibrationProgress> {
    const {channel} = this.context.connections.requireConnection(deviceId);
    run.previousCalibration ??= await channel.readSection({
      section: 'calibration',
    });
    const value = computeCalibration(run.faceMeansG, run.previousCalibration);
    if (value === null || this.runsByDeviceId.get(deviceId) !== run) {
      return {step: 'rejected'};
    }
    this.arming.assertSafeToConfigure(deviceId);
    await channel.writeSection({section: 'calibration', value});
    const readBack = await channel.readSection({section: 'calibration'});
    if (!isSameCalibration(value, readBack)) {
      throw new UserFacingError(
        'The device holds different values than were sent.',
      );
    }
    return {step: 'saved'};
  }

  private measureSample({connection, sample, sampledAtMs}: SampleEvent): void {
    const {deviceId} = connection;
    const run = this.runsByDeviceId.get(deviceId);
    const face = run && CALIBRATION_FACES[run.faceMeansG.length];
    if (!run || !face || this.isBlocked(deviceId)) {
      return;
    }
    const {meanG, durationMs} = run.detector.addReading(
      {x: sample.accelXG, y: sample.accelYG, z: sample.accelZG},
      sampledAtMs,
    );
    const isStill = durationMs >= MIN_STILL_DURATION_MS;
    const isOriented = isOnFace(meanG, face);
    if (isOriented && durationMs >= FACE_DURATION_MS) {
      run.faceMeansG.push(meanG);
      this.publishProgress(deviceId, createFaceProgress(run.faceMeansG.length));
      return;
    }
    this.publishProgress(deviceId, {
      step: 'measuring',
      faceIndex: run.faceMeansG.length,
      isStill,
      isOriented,
      faceFraction:
        isStill && isOriented ? floor(durationMs / FACE_DURATION_MS, 1) : 0,
    });
  }

  private isBlocked(deviceId: string): boolean {
    const {store, clock} = this.context;
    const nowMs = clock.getMonotonicMs();
    return (
      selectConfigurationBlockReason(store.getState(), deviceId, nowMs) !== null
    );
  }

  private publishProgress(
    deviceId: string,
    progress: CalibrationProgress,
  ): void {
    const {store} = this.context;
    const published = selectCalibrationProgress(store.getState(), deviceId);
    if (!isEqual(published, progress)) {
      store.dispatch(calibrationProgressed({deviceId, progress}));
    }
  }
}
