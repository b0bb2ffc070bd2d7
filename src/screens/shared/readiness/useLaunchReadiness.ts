import isEqual from 'lodash/isEqual';
import {selectLaunchReadiness} from '../../../core/readiness/readiness.selectors';
import type {LaunchReadiness} from '../../../domain/readiness/evaluateLaunchReadiness';
import {useAppSelector} from '../../../hooks/storeHooks';

export const useLaunchReadiness = (openDeviceId: string): LaunchReadiness =>
  useAppSelector(state => selectLaunchReadiness(state, openDeviceId), isEqual);
