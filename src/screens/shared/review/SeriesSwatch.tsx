import {StyleSheet, View} from 'react-native';
import {type Colors, RADIUS} from '../../../theme';

export const getSeriesColor = ({series}: Colors, index: number): string =>
  series[index % series.length] ?? series[0];

export const SeriesSwatch = ({color}: {color: string}) => (
  <View style={[styles.swatch, {backgroundColor: color}]} />
);

const styles = StyleSheet.create({
  swatch: {width: 14, height: 5, borderRadius: RADIUS.pill},
});
