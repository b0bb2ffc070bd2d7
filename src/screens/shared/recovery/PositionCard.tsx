import {StyleSheet, View} from 'react-native';
import {AppText, Card, PillButton, QuantityText} from '../../../components';
import {
  createQuantity,
  formatCoordinates,
  formatDistance,
  getCompassPoint,
} from '../../../domain/format';
import type {GeoPoint} from '../../../domain/geo';
import {ORIGIN_LABELS} from '../../../domain/recovery/origin';
import type {SightLine} from '../../../domain/recovery/sightLine';
import {useUnits} from '../../../hooks/storeHooks';
import {SPACING} from '../../../theme';

interface PositionCardProps {
  heading: string;
  position: GeoPoint;
  sightLine: SightLine | null;
  description: string;
  onFind: () => void;
}

const DISTANCE_FONT_SIZE = 26;

const Distance = ({sightLine}: {sightLine: SightLine}) => (
  <View style={styles.distance}>
    <QuantityText
      quantity={formatDistance(sightLine.distanceM, useUnits())}
      variant="hero"
      fontSize={DISTANCE_FONT_SIZE}
    />
    <QuantityText
      quantity={createQuantity(getCompassPoint(sightLine.bearingDeg))}
      variant="hero"
      fontSize={DISTANCE_FONT_SIZE}
      color="action"
    />
    <AppText variant="caption" color="textSecondary">
      {ORIGIN_LABELS[sightLine.originKind]}
    </AppText>
  </View>
);

export const PositionCard = ({
  heading,
  position,
  sightLine,
  description,
  onFind,
}: PositionCardProps) => (
  <Card style={styles.card}>
    <View accessible style={styles.text}>
      <AppText variant="caption" color="textSecondary">
        {heading}
      </AppText>
      {sightLine ? (
        <Distance sightLine={sightLine} />
      ) : (
        <AppText variant="title">{formatCoordinates(position)}</AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </View>
    <View style={styles.action}>
      <PillButton
        label="Find it"
        accessibilityLabel={`Find it: ${description}`}
        icon="navigation"
        onPress={onFind}
      />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  // The text takes the spare width; the button fills a row only after wrapping.
  text: {flexGrow: 100, flexBasis: 190},
  action: {flexGrow: 1},
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
