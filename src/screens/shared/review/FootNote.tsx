import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../../components';
import {SPACING} from '../../../theme';

export const FootNote = ({text}: {text: string}) => (
  <View style={styles.row}>
    <Icon name="information-outline" size={18} color="textSecondary" />
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  text: {flex: 1},
});
