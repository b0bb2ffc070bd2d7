import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../theme';

const MIN_FIELD_WIDTH = 120;

/** Fields of equal width, which stack when the text is enlarged. */
export const FieldRow = ({children}: {children: ReactNode}) => {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={[styles.cell, {flexBasis}]}>{child}</View> : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  cell: {flexGrow: 1},
});
