import {createNavigationContainerRef} from '@react-navigation/native';
import type {RouteParams} from './routes';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
