import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AppText, Banner, Icon} from '../../components';
import {selectSightLine} from '../../core/recovery/origin.selectors';
import {
  formatCoordinates,
  formatDistance,
  getCompassPoint,
} from '../../domain/format';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import type {AppNavigation} from '../../navigation/routes';
import {SPACING} from '../../theme';
import {preventLineBreak} from '../shared/preventLineBreak';
import {LostInAirBanner} from '../shared/recovery/LostInAirBanner';

/** The predicted landing, and the way to it once the link is lost in the air, until the rocket is recovered. */
export const PredictionNotice = ({view}: {view: TrackerView}) => {
  const navigation = useNavigation<AppNavigation>();
  const units = useUnits();
  const {serial: trackerSerial, track} = view.tracker;
  const {prediction} = track;
  const sightLine = useAppSelector(
    state => selectSightLine(state, prediction),
    shallowEqual,
  );

  if (view.isRecovered && track.flight) {
    return (
      <Banner tone="good" icon="flag-checkered" title="Marked as recovered" />
    );
  }
  return (
    <>
      {prediction && (
        <View accessible style={styles.row}>
          <Icon name="map-marker-radius-outline" size={18} color="prediction" />
          <AppText variant="label" color="prediction" style={styles.text}>
            {view.readout.staleAgeMs === null
              ? 'Predicted landing'
              : 'Last prediction'}{' '}
            {sightLine
              ? preventLineBreak(
                  `${formatDistance(sightLine.distanceM, units).text} ${getCompassPoint(sightLine.bearingDeg)}`,
                )
              : formatCoordinates(prediction)}
            ,{' '}
            {preventLineBreak(
              `within ${formatDistance(prediction.radiusM, units).text}`,
            )}
          </AppText>
        </View>
      )}
      <LostInAirBanner
        view={view}
        action={{
          label: 'Lead me there',
          onPress: () => navigation.navigate('Pointer', {trackerSerial}),
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2},
  text: {flex: 1},
});
