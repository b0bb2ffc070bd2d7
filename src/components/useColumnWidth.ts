import {useWindowDimensions} from 'react-native';
import {MAX_COLUMN_WIDTH, SCREEN_MARGIN, SPACING} from '../theme';

/** The outer width of a card. */
export const useColumnWidth = (): number =>
  Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SCREEN_MARGIN;

export const useCardContentWidth = (): number =>
  useColumnWidth() - 2 * SPACING.lg;

/** The column count that spreads `itemCount` items evenly over the fewest rows. */
export const getBalancedColumnCount = (
  itemCount: number,
  availableWidth: number,
  minItemWidth: number,
): number => {
  const maxColumnCount = Math.max(1, Math.floor(availableWidth / minItemWidth));
  return Math.ceil(itemCount / Math.ceil(itemCount / maxColumnCount));
};

/** The flexBasis that is just too wide for one more column. `flexGrow` takes up the rest. */
export const getColumnBasis = (columnCount: number) =>
  `${100 / (columnCount + 1) + 0.1}%` as const;
