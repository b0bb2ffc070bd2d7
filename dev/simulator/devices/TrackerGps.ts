import type {TrackerPacket} from '../../../src/domain/tracking/trackerPacket';
import {Emitter} from '../../../src/utils/Emitter';
import {DEFAULT_FLIGHT_OPTIONS} from '../flight/FlightOptions';
import {createBackupController, Rocket} from '../flight/Rocket';
import {
  type GpsReading,
  readGpsAtRest,
  readGpsInFlight,
} from '../flight/sensors';
import type {Position} from '../launchSite';
import type {SeededRandom} from '../SeededRandom';

const SIMULATED_COUNTDOWN_MS = 8000;

/** Where a tracker is, and what its GPS receiver reports. */
export class TrackerGps {
  readonly landings = new Emitter<{rocket: Rocket; isSimulated: boolean}>();

  private rocket: Rocket | null = null;
  /** The flight of the simulated flight option, which does not move the tracker. */
  private simulatedRocket: Rocket | null = null;
  private lastFixTimeMs: number | null = null;

  constructor(
    private restingPosition: Position,
    private readonly random: SeededRandom,
  ) {}

  get position(): Position {
    return this.rocket?.getPosition() ?? this.restingPosition;
  }

  /** The height while a rocket carries it down or has landed with it; otherwise null. */
  get descentHeightM(): number | null {
    const state = this.rocket?.getState();
    return state?.phase === 'descent' || state?.phase === 'landed'
      ? state.heightM
      : null;
  }

  setPosition(position: Position): void {
    this.rocket = null;
    this.restingPosition = position;
  }

  boardRocket(rocket: Rocket): void {
    this.rocket = rocket;
    rocket.onLanding(() => this.landings.emit({rocket, isSimulated: false}));
  }

  setSimulatingFlight(isSimulating: boolean): void {
    if (!isSimulating) {
      this.simulatedRocket?.stop();
      this.simulatedRocket = null;
    } else if (this.simulatedRocket === null) {
      const rocket = new Rocket(
        this.position,
        DEFAULT_FLIGHT_OPTIONS,
        [createBackupController()],
        SIMULATED_COUNTDOWN_MS,
      );
      rocket.onLanding(() => this.landings.emit({rocket, isSimulated: true}));
      this.simulatedRocket = rocket;
    }
  }

  readFix(): GpsReading & Pick<TrackerPacket, 'fixTimeMs' | 'isSimulated'> {
    const rocket = this.simulatedRocket ?? this.rocket;
    const reading =
      rocket === null
        ? readGpsAtRest(this.restingPosition)
        : readGpsInFlight(rocket.getState(), rocket, this.random);
    if (reading.fix !== 'none') {
      this.lastFixTimeMs = Date.now();
    }
    return {
      ...reading,
      fixTimeMs: this.lastFixTimeMs,
      isSimulated: this.simulatedRocket !== null,
    };
  }
}
