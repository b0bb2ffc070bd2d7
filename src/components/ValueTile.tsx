import {Children, createContext, type ReactNode, useContext} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {formatAge, type Quantity, spellAge} from '../domain/format';
import {createThemedStyles, RADIUS, SPACING, type Tone} from '../theme';
import {AppText} from './AppText';
import {QuantityText} from './QuantityText';
import {
  getBalancedColumnCount,
  getColumnBasis,
  useCardContentWidth,
} from './useColumnWidth';

export interface Reading {
  label: string;
  quantity: Quantity;
  /** Set only when the value is old; it then turns grey and shows this age. */
  ageMs?: number | null;
}

export const describeReading = ({label, quantity, ageMs = null}: Reading) =>
  `${label}, ${quantity.text}${ageMs === null ? '' : `, ${spellAge(ageMs)}`}`;

const TILE_GAP = 6;
const TILE_PADDING = 3;
const MIN_TILE_WIDTH = 76;

const TileWidthContext = createContext(MIN_TILE_WIDTH);

export const ValueTile = ({tone, ...reading}: Reading & {tone?: Tone}) => {
  const styles = useStyles();
  const tileWidth = useContext(TileWidthContext);
  const {label, quantity, ageMs = null} = reading;
  return (
    <View accessible aria-label={describeReading(reading)} style={styles.tile}>
      {/* The value comes last, so that the values of a row stay on one line. */}
      <View>
        <AppText color="textSecondary" align="center" style={styles.smallText}>
          {label}
        </AppText>
        {ageMs !== null && (
          <AppText
            color="textSecondary"
            align="center"
            style={styles.smallText}>
            {formatAge(ageMs)}
          </AppText>
        )}
      </View>
      <QuantityText
        quantity={quantity}
        color={ageMs === null ? (tone ?? 'text') : 'textSecondary'}
        maxWidth={tileWidth - 2 * TILE_PADDING}
      />
    </View>
  );
};

/** Equal tiles inside a card. Their width depends on the window and font scale, never on a value. */
export const TileRow = ({children}: {children: ReactNode}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const availableWidth = useCardContentWidth() + TILE_GAP;
  const columnCount = getBalancedColumnCount(
    Children.toArray(children).length,
    availableWidth,
    MIN_TILE_WIDTH * fontScale + TILE_GAP,
  );
  const flexBasis = getColumnBasis(columnCount);
  return (
    <TileWidthContext value={availableWidth / columnCount - TILE_GAP}>
      <View style={styles.row}>
        {Children.map(children, child =>
          child ? (
            <View style={[styles.cell, {flexBasis}]}>{child}</View>
          ) : null,
        )}
      </View>
    </TileWidthContext>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  cell: {flexGrow: 1},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingHorizontal: TILE_PADDING,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
  smallText: {fontSize: 12, lineHeight: 17},
}));
