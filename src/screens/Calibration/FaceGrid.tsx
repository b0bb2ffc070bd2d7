import {View} from 'react-native';
import {AppText, Icon, useCardContentWidth} from '../../components';
import {CALIBRATION_FACES} from '../../domain/flightComputer/calibrationFaces';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {FaceDrawing} from './FaceDrawing';

interface FaceGridProps {
  /** The number of faces already measured. */
  measuredCount?: number;
  /** Draws one row without titles, and marks the next face. */
  isCompact?: boolean;
}

const GAP = 6;
const BORDER_WIDTH = 2;

export const FaceGrid = ({
  measuredCount = 0,
  isCompact = false,
}: FaceGridProps) => {
  const styles = useStyles();
  const columnCount = isCompact ? CALIBRATION_FACES.length : 3;
  const width = Math.floor((useCardContentWidth() + GAP) / columnCount - GAP);
  return (
    <View style={styles.grid}>
      {CALIBRATION_FACES.map((face, faceIndex) => {
        const isMeasured = faceIndex < measuredCount;
        const isCurrent = isCompact && faceIndex === measuredCount;
        return (
          <View
            key={face.title}
            accessible
            aria-label={isMeasured ? `${face.title}, measured` : face.title}
            style={[styles.tile, {width}, isCurrent && styles.current]}>
            <FaceDrawing
              face={face}
              size={Math.min(width - 2 * BORDER_WIDTH, 84)}
            />
            {!isCompact && (
              <AppText variant="caption" align="center" style={styles.title}>
                {face.title}
              </AppText>
            )}
            {isMeasured && (
              <View style={styles.check}>
                <Icon name="check-circle" size={18} color="good" />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.tile,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
  current: {borderColor: colors.action},
  title: {marginTop: SPACING.xs},
  check: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
