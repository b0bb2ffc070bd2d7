import {StyleSheet, View} from 'react-native';
import type {PlacedMarker} from './layOutGridMap';
import {MarkerSymbol} from './MarkerSymbol';

export const GridMapMarker = ({marker}: {marker: PlacedMarker}) => {
  const {x: left, y: top, width, height} = marker.frame;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map marker: ${marker.label}`}
      style={[styles.frame, {left, top, width, height}]}>
      <MarkerSymbol marker={marker} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
