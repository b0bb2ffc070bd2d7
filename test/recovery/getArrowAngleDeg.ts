import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {getTurnDeg} from '../../src/domain/recovery/pointer';

/** The drawn rotation of the pointer's arrow, from −180° to 180°. */
export const getArrowAngleDeg = (): number => {
  const arrow = screen.getByTestId('pointer-arrow', {
    includeHiddenElements: true,
  });
  const {transform} = getAnimatedStyle(arrow) as {
    transform: [{rotate: string}];
  };
  return getTurnDeg(0, parseFloat(transform[0].rotate));
};
