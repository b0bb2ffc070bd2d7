import {Fragment} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, Card, Divider} from '../../components';
import type {CompleteFlight} from '../../domain/flights/flight';
import {FLIGHT_EVENT_LABELS} from '../../domain/flights/flightEvent';
import {formatDuration, formatHeight, formatSeconds} from '../../domain/format';
import type {UnitSystem} from '../../domain/settings';
import {SPACING} from '../../theme';
import {FootNote} from '../shared/review/FootNote';

interface EventsCardProps {
  flight: CompleteFlight;
  units: UnitSystem;
}

export const EventsCard = ({flight, units}: EventsCardProps) => {
  const {fontScale} = useWindowDimensions();
  const columnStyle = {minWidth: 80 * fontScale, paddingLeft: SPACING.sm};
  const duration = formatDuration(flight.durationS * 1000);
  return (
    <Card
      title="Events"
      titleRight={
        <AppText variant="caption" color="textSecondary">
          {`Duration ${duration}`}
        </AppText>
      }
      style={styles.card}>
      {flight.eventList.map(({name, timeMs, heightM}) => (
        <Fragment key={`${name}-${timeMs}`}>
          <Divider />
          <View accessible style={styles.row}>
            <AppText
              variant="bodyStrong"
              color={name === 'abort' ? 'danger' : 'text'}
              style={[styles.name, fontScale > 1.2 && styles.fullWidth]}>
              {FLIGHT_EVENT_LABELS[name]}
            </AppText>
            <AppText align="right" style={columnStyle}>
              {formatSeconds(timeMs).text}
            </AppText>
            <AppText align="right" style={columnStyle}>
              {formatHeight(heightM, units).text}
            </AppText>
          </View>
        </Fragment>
      ))}
      <Divider />
      <FootNote
        text={`Time from liftoff and height above the pad.${
          flight.hasLanded ? '' : ' The recording ends before the landing.'
        }`}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
  name: {flexGrow: 1, flexBasis: 0},
  fullWidth: {flexBasis: '100%'},
});
