import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet, View} from 'react-native';
import {type ColorName, resolveColor, type Tone, useTheme} from '../theme';

export type IconName = MaterialDesignIconsIconName;

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'check-circle',
  caution: 'alert',
  danger: 'alert-octagon',
  unknown: 'help-circle',
  info: 'information',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = ({name, size = 24, color = 'text'}: IconProps) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(colors, color)}
    />
  );
};

interface IconAvatarProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconAvatar = ({icon, tone, size = 48}: IconAvatarProps) => {
  const {colors} = useTheme();
  const backgroundColor = tone ? colors.status[tone].background : colors.avatar;
  return (
    <View
      style={[
        styles.avatar,
        {width: size, height: size, borderRadius: size / 2, backgroundColor},
      ]}>
      <Icon name={icon} size={size * 0.52} color={tone ?? 'onAvatar'} />
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
