import {useIsFocused} from '@react-navigation/native';
import round from 'lodash/round';
import throttle from 'lodash/throttle';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {selectIsForeground} from '../../core/clock.selectors';
import {selectPhonePosition} from '../../core/recovery/origin.selectors';
import type {GeoPoint} from '../../domain/geo';
import {
  getDeclinationDeg,
  getTrueHeadingDeg,
  getWalkingDirectionDeg,
} from '../../domain/recovery/pointer';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {useAnimatedAngle} from './useAnimatedAngle';

/** The dial follows every compass reading; text follows at this interval. */
const TEXT_INTERVAL_MS = 250;

export interface Heading {
  /** Clockwise from true north; null without a compass while the user stands still. */
  trueDeg: number | null;
  /** `trueDeg` for the UI thread; north while that is null. */
  animatedDeg: SharedValue<number>;
  isCompassUnavailable: boolean;
}

const useDeclinationDeg = (location: GeoPoint): number => {
  const {clock} = useServices();
  const lat = round(location.lat, 1);
  const lon = round(location.lon, 1);
  return useMemo(
    () => getDeclinationDeg({lat, lon}, clock.getWallTimeMs()),
    [lat, lon, clock],
  );
};

/** The compass heading, else the walking direction. The compass runs only while the screen is visible. */
export const useHeading = (location: GeoPoint): Heading => {
  const {heading} = useServices().adapters;
  const isFocused = useIsFocused();
  const isVisible = useAppSelector(selectIsForeground) && isFocused;
  const declinationDeg = useDeclinationDeg(location);
  const walkingDeg = useAppSelector(state => {
    const position = selectPhonePosition(state);
    return position && getWalkingDirectionDeg(position);
  });
  const [compassDeg, setCompassDeg] = useState<number | null>(null);
  const [isCompassUnavailable, setIsCompassUnavailable] = useState(false);
  const [animatedDeg, rotateTo] = useAnimatedAngle(0);

  const correctHeading = useEffectEvent((magneticDeg: number) =>
    getTrueHeadingDeg(magneticDeg, declinationDeg),
  );
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const publishHeading = throttle((trueDeg: number) => {
      setCompassDeg(Math.round(trueDeg));
      setIsCompassUnavailable(false);
    }, TEXT_INTERVAL_MS);
    const stopWatching = heading.watchHeading({
      onHeading: magneticDeg => {
        const trueDeg = correctHeading(magneticDeg);
        rotateTo(trueDeg);
        publishHeading(trueDeg);
      },
      onUnavailable: () => {
        publishHeading.cancel();
        setCompassDeg(null);
        setIsCompassUnavailable(true);
      },
    });
    return () => {
      stopWatching();
      publishHeading.cancel();
    };
  }, [heading, isVisible, rotateTo]);

  useEffect(() => {
    if (isCompassUnavailable) {
      rotateTo(walkingDeg ?? 0);
    }
  }, [isCompassUnavailable, walkingDeg, rotateTo]);

  return {
    trueDeg: isCompassUnavailable ? walkingDeg : compassDeg,
    animatedDeg,
    isCompassUnavailable,
  };
};
