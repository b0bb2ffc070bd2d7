import {View} from 'react-native';
import {AppText} from '../../components';
import {createThemedStyles, RADIUS} from '../../theme';

export const ChannelNumber = ({index}: {index: number}) => (
  <View style={useStyles().disc}>
    <AppText
      variant="bodyStrong"
      allowFontScaling={false}
      aria-label={`Channel ${index}`}>
      {index}
    </AppText>
  </View>
);

const useStyles = createThemedStyles(({colors}) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
}));
