import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that dims while pressed or disabled. */
export const Touchable = ({style, ...pressableProps}: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [
      style,
      (pressed || pressableProps.disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({dimmed: {opacity: 0.55}});
