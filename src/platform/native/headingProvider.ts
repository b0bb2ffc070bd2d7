import {Platform} from 'react-native';
import {orientation, setUpdateIntervalForType} from 'react-native-sensors';
import {normalizeDegrees} from '../../domain/geo';
import type {HeadingProvider} from '../PlatformAdapters';
import {computeHeadingDeg, type Quaternion} from './computeHeading';

const UPDATE_INTERVAL_MS = 50;
/** The world's y axis points north on Android. On iOS x points north, so y points west. */
const Y_AXIS_BEARING_DEG = Platform.OS === 'android' ? 0 : 270;

/** An iPhone sends all-zero quaternions until its magnetometer is calibrated. */
const isRotation = ({qw, qx, qy, qz}: Quaternion): boolean =>
  Math.hypot(qw, qx, qy, qz) > 0.5;

export const headingProvider: HeadingProvider = {
  watchHeading: ({onHeading, onUnavailable}) => {
    // The default interval of 0 throws a SecurityException on Android 12 and later.
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: quaternion => {
        if (isRotation(quaternion)) {
          onHeading(
            normalizeDegrees(
              computeHeadingDeg(quaternion) + Y_AXIS_BEARING_DEG,
            ),
          );
        }
      },
      error: () => onUnavailable(),
    });
    return () => subscription.unsubscribe();
  },
};
