import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Icon,
  IconAvatar,
  ListRow,
  PillButton,
  QuantityText,
  Touchable,
} from '../../components';
import type {
  CompleteFlight,
  FlightSource,
  Launch,
} from '../../domain/flights/flight';
import {formatCount, formatHeight} from '../../domain/format';
import {useUnits} from '../../hooks/storeHooks';
import type {AppNavigation} from '../../navigation/routes';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {formatStartTime} from '../shared/review/formatStartTime';

/** The apogee moves below the name when it would leave the name less than this. */
const MIN_NAME_WIDTH = 96;

const SOURCE_LABELS: Record<FlightSource['type'], string | null> = {
  download: null,
  liveTrack: 'Live track',
  import: 'Imported',
  recovered: 'Restored',
};

export const LaunchHeaderRow = ({launch}: {launch: Launch}) => {
  const navigation = useNavigation<AppNavigation>();
  const title = formatStartTime(launch.startedAt);
  if (launch.flights.length === 1) {
    return (
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={`Launch · ${formatCount(launch.flights.length, 'recording')}`}
      right={
        <PillButton
          label="Compare"
          variant="text"
          accessibilityLabel={`Compare the recordings of ${title}`}
          onPress={() =>
            navigation.navigate('LaunchComparison', {
              launchGroupId: launch.id,
            })
          }
        />
      }
    />
  );
};

export const StoredFlightRow = ({flight}: {flight: CompleteFlight}) => {
  const navigation = useNavigation<AppNavigation>();
  const {fontScale} = useWindowDimensions();
  const apogee = formatHeight(flight.apogeeM, useUnits());
  const source = flight.isSimulated
    ? 'Simulated'
    : SOURCE_LABELS[flight.source.type];
  const origin =
    source === null || source === flight.name
      ? flight.deviceName
      : `${flight.deviceName} · ${source}`;
  return (
    <Touchable
      aria-label={`${flight.name}, ${origin}, apogee ${apogee.text}`}
      onPress={() => navigation.navigate('FlightReview', {flightId: flight.id})}
      style={styles.row}>
      <IconAvatar
        icon={flight.kind === 'tracker' ? 'map-marker-path' : 'chart-line'}
        tone="info"
        size={40}
      />
      <View style={styles.columns}>
        <View style={[styles.text, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
          <AppText variant="bodyStrong">{flight.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {origin}
          </AppText>
        </View>
        <QuantityText quantity={apogee} />
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginLeft: SPACING.xs,
  },
  text: {flexGrow: 1},
});
