import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Divider, Icon, Touchable} from '../../components';
import type {CompleteFlight} from '../../domain/flights/flight';
import {formatHeight, formatQuantity, formatSeconds} from '../../domain/format';
import type {UnitSystem} from '../../domain/settings';
import {MIN_TOUCH_SIZE, SPACING, useTheme} from '../../theme';
import {FootNote} from '../shared/review/FootNote';
import {getComparisonLabel} from '../shared/review/getComparisonLabel';
import {getSeriesColor, SeriesSwatch} from '../shared/review/SeriesSwatch';

interface ApogeeListProps {
  flights: readonly CompleteFlight[];
  /** The flights in the chart, in the order of its line colors. */
  chartedFlightIds: readonly string[];
  units: UnitSystem;
  onOpenFlight: (flightId: string) => void;
}

const describeShortfall = (
  apogeeM: number,
  highestM: number,
  units: UnitSystem,
): string => {
  if (apogeeM === highestM) {
    return 'Highest';
  }
  const shortfallM = highestM - apogeeM;
  const percent = formatQuantity((shortfallM / highestM) * 100, '%', 1);
  return `${formatHeight(shortfallM, units).text} lower (${percent.text})`;
};

export const ApogeeList = ({
  flights,
  chartedFlightIds,
  units,
  onOpenFlight,
}: ApogeeListProps) => {
  const {colors} = useTheme();
  const highestM = Math.max(...flights.map(({apogeeM}) => apogeeM));
  const hasMixedSensors = new Set(flights.map(({kind}) => kind)).size > 1;
  return (
    <Card title="Apogee above pad">
      {flights.map(flight => {
        const lineIndex = chartedFlightIds.indexOf(flight.id);
        const sensor = flight.kind === 'tracker' ? 'GPS' : 'Barometer';
        return (
          <Fragment key={flight.id}>
            <Divider />
            <Touchable
              onPress={() => onOpenFlight(flight.id)}
              style={styles.row}>
              <SeriesSwatch
                color={
                  lineIndex < 0
                    ? colors.divider
                    : getSeriesColor(colors, lineIndex)
                }
              />
              <View style={styles.text}>
                <View style={styles.line}>
                  <AppText variant="heading" style={styles.shrink}>
                    {getComparisonLabel(flight, flights)}
                  </AppText>
                  <AppText variant="heading">
                    {formatHeight(flight.apogeeM, units).text}
                  </AppText>
                </View>
                <View style={styles.line}>
                  <AppText variant="caption" color="textSecondary">
                    {`${flight.isSimulated ? 'Simulated' : sensor} · ${formatSeconds(flight.apogeeTimeMs).text}`}
                  </AppText>
                  <AppText variant="caption" color="textSecondary">
                    {describeShortfall(flight.apogeeM, highestM, units)}
                  </AppText>
                </View>
              </View>
              <Icon name="chevron-right" size={22} color="textSecondary" />
            </Touchable>
          </Fragment>
        );
      })}
      {hasMixedSensors && (
        <FootNote text="A barometer assumes a standard atmosphere, so it often differs from GPS by several percent on a hot or cold day." />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrink: {flexShrink: 1},
});
