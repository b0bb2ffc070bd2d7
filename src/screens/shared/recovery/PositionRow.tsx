import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  IconButton,
  QuantityText,
  useCardContentWidth,
} from '../../../components';
import {
  createQuantity,
  formatAge,
  formatCoordinates,
  formatHeight,
} from '../../../domain/format';
import {createSharedPosition} from '../../../domain/recovery/sharedPosition';
import type {SightTarget} from '../../../domain/recovery/sightLine';
import {usePositionSharing} from '../../../hooks/recovery/usePositionSharing';
import type {TrackerView} from '../../../hooks/recovery/useTrackerView';
import {useUnits} from '../../../hooks/storeHooks';
import type {AppNavigation} from '../../../navigation/routes';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme';

interface PositionRowProps {
  view: TrackerView;
  position: SightTarget;
}

/** The last fix with its age and sea-level altitude, and buttons to copy and share it. */
export const PositionRow = ({view, position}: PositionRowProps) => {
  const {tracker, name, nowMs, readout} = view;
  const navigation = useNavigation<AppNavigation>();
  const altitude = formatHeight(position.altitudeM ?? null, useUnits());
  const {copyPosition} = usePositionSharing(
    createSharedPosition(tracker, name, {position, searchRadiusM: null}, nowMs),
  );
  const textWidth = useCardContentWidth() - 2 * (MIN_TOUCH_SIZE + SPACING.sm);
  const isStale = readout.staleAgeMs !== null;
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText
          variant="caption"
          color={isStale ? 'caution' : 'textSecondary'}>
          {isStale ? 'Last position' : 'Position'} ·{' '}
          {formatAge(readout.fixAgeMs ?? 0)}
        </AppText>
        <QuantityText
          quantity={createQuantity(formatCoordinates(position))}
          variant="heading"
          color={isStale ? 'textSecondary' : 'text'}
          maxWidth={textWidth}
        />
        <AppText variant="caption" color="textSecondary">
          {altitude.text} above sea level
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        label="Copy position"
        onPress={copyPosition}
      />
      <IconButton
        icon="share-variant"
        label="Share position"
        onPress={() =>
          navigation.navigate('SharePosition', {trackerSerial: tracker.serial})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
