import type {PhonePosition} from '../../src/domain/phonePosition';
import type {
  HeadingProvider,
  LocationProvider,
} from '../../src/platform/PlatformAdapters';
import type {ObservableValue} from './ObservableValue';

const POSITION_INTERVAL_MS = 1000;

/** Repeats the position every second, like a GPS receiver. Null means no fix. */
export const createLocationProvider = (
  position: ObservableValue<PhonePosition | null>,
): LocationProvider => ({
  watchPosition: ({onPosition, onUnavailable}) => {
    const reportPosition = () =>
      position.value ? onPosition(position.value) : onUnavailable();
    const interval = setInterval(reportPosition, POSITION_INTERVAL_MS);
    const unsubscribe = position.watchValue(reportPosition);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  },
});

/** Null means that the phone has no compass. */
export const createHeadingProvider = (
  magneticHeadingDeg: ObservableValue<number | null>,
): HeadingProvider => ({
  watchHeading: ({onHeading, onUnavailable}) =>
    magneticHeadingDeg.watchValue(headingDeg =>
      headingDeg === null ? onUnavailable() : onHeading(headingDeg),
    ),
});
