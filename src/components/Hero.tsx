import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatAge} from '../domain/format';
import {COMPACT_MAX_FONT_SCALE, SPACING} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {QuantityText} from './QuantityText';
import {useGaugeSize} from './RingGauge';
import {useColumnWidth} from './useColumnWidth';
import {describeReading, type Reading} from './ValueTile';

interface HeroProps {
  gauge: ReactNode;
  left?: Reading;
  right?: Reading;
  /** The content of the card that the gauge overlaps. */
  children?: ReactNode;
}

const CARD_OVERLAP = 56;

const SideValue = ({reading, width}: {reading: Reading; width: number}) => {
  const {label, quantity, ageMs = null} = reading;
  return (
    <View accessible aria-label={describeReading(reading)} style={styles.value}>
      <QuantityText
        quantity={quantity}
        variant="hero"
        fontSize={25}
        color={ageMs === null ? 'onGradient' : 'onGradientSecondary'}
        maxWidth={width}
        maxFontScale={COMPACT_MAX_FONT_SCALE}
      />
      <AppText
        variant="caption"
        color="onGradient"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
      {ageMs !== null && (
        <AppText
          variant="label"
          color="onGradientSecondary"
          numberOfLines={1}
          allowFontScaling={false}>
          {formatAge(ageMs)}
        </AppText>
      )}
    </View>
  );
};

/** A gauge that overlaps the screen's first card, with one large value on each side. */
export const Hero = ({gauge, left, right, children}: HeroProps) => {
  const sideWidth = (useColumnWidth() - useGaugeSize()) / 2 - SPACING.xs;
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.side}>
          {left && <SideValue reading={left} width={sideWidth} />}
        </View>
        {gauge}
        <View style={styles.side}>
          {right && <SideValue reading={right} width={sideWidth} />}
        </View>
      </View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {zIndex: 1, flexDirection: 'row', marginBottom: -CARD_OVERLAP},
  side: {
    flex: 1,
    justifyContent: 'center',
    paddingBottom: CARD_OVERLAP + SPACING.sm,
  },
  value: {alignItems: 'center'},
  card: {paddingTop: CARD_OVERLAP + SPACING.md},
});
