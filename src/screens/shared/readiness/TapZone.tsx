import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../../theme';

interface TapZoneProps {
  onPress: () => void;
  children: ReactNode;
}

/**
 * Grows to cover the center of any screen. It is not an accessibility element,
 * because one would hide the readings inside it from a screen reader.
 */
export const TapZone = ({onPress, children}: TapZoneProps) => (
  <Pressable
    accessible={false}
    tabIndex={-1}
    onPress={() => onPress()}
    style={({pressed}) => [styles.zone, pressed && styles.pressed]}>
    {children}
  </Pressable>
);

const styles = StyleSheet.create({
  zone: {flexGrow: 1, gap: SCREEN_MARGIN},
  pressed: {transform: [{scale: 0.99}]},
});
