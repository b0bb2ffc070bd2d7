import type {AppProcess} from '../../dev/fakes/AppProcess';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {TimerGroup} from '../../dev/simulator/TimerGroup';
import type {Fault, FaultPlan} from './createFaultPlan';

/** Applies a plan's faults to the simulated phone and devices. */
export class FaultInjector {
  private readonly timers = new TimerGroup();
  private readonly faultEndings = new Set<() => void>();
  private startUpOperationCounts: number[] = [];

  constructor(
    private readonly harness: AppHarness,
    private readonly plan: FaultPlan,
  ) {}

  scheduleFaults(stepName: string): void {
    for (const fault of this.plan.faults) {
      if (fault.stepName !== stepName) {
        continue;
      }
      if (fault.delayMs === 0) {
        this.startFault(fault);
      } else {
        this.timers.startTimeout(() => this.startFault(fault), fault.delayMs);
      }
    }
  }

  prepareProcess(process: AppProcess): void {
    process.storageLatencyMs = this.plan.storageLatencyMs;
    process.killAfterStorageOperations(
      this.startUpOperationCounts.shift() ?? Infinity,
    );
  }

  /** The phone's clock keeps its error. */
  endFaults(): void {
    this.timers.clearTimers();
    this.faultEndings.forEach(endFault => endFault());
    this.startUpOperationCounts = [];
    this.harness.process.killAfterStorageOperations(Infinity);
  }

  private startFault(fault: Fault): void {
    const {phone, simulation} = this.harness;
    switch (fault.type) {
      case 'badLink':
        return this.holdFault(fault.durationMs, isActive =>
          simulation.setLinkOptions({
            [fault.option]: isActive ? fault.probability : 0,
          }),
        );
      case 'disconnect':
        return this.holdFault(fault.durationMs, isActive =>
          simulation.devices[fault.deviceIndex]?.setInRange(!isActive),
        );
      case 'bluetoothOff':
        return this.holdFault(fault.durationMs, isActive =>
          simulation.setAdapterState(isActive ? 'off' : 'on'),
        );
      case 'fullDisk':
        return this.holdFault(fault.durationMs, isActive => {
          phone.storage.isFull = isActive;
        });
      case 'clockJump':
        phone.clock.wallClockErrorMs += fault.offsetMs;
        return;
      case 'kill':
        this.startUpOperationCounts = [...fault.startUpOperationCounts];
        return fault.operationCount === null
          ? this.harness.killApp()
          : this.harness.process.killAfterStorageOperations(
              fault.operationCount,
            );
    }
  }

  private holdFault(
    durationMs: number,
    setActive: (isActive: boolean) => void,
  ): void {
    const endFault = () => {
      this.faultEndings.delete(endFault);
      setActive(false);
    };
    setActive(true);
    this.faultEndings.add(endFault);
    this.timers.startTimeout(endFault, durationMs);
  }
}
