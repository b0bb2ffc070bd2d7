import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Hero, TileRow, ValueTile} from '../../components';
import {getBatteryLevel} from '../../domain/devices/battery';
import type {BatteryType} from '../../domain/devices/device';
import type {LiveFlightSample} from '../../domain/flightComputer/liveSample';
import {
  formatAcceleration,
  formatAngle,
  formatHeight,
  formatPressure,
  formatVoltage,
} from '../../domain/format';
import type {UnitSystem} from '../../domain/settings';
import {COMPACT_MAX_FONT_SCALE} from '../../theme';

interface ReadingsHeroProps {
  gauge: ReactNode;
  /** Shown between the gauge and the tiles. */
  children: ReactNode;
  sample: LiveFlightSample | null;
  /** Null while the sample is fresh. */
  ageMs: number | null;
  batteryType: BatteryType | null;
  units: UnitSystem;
}

const AXIS_FIELDS = [
  ['X', 'accelXG'],
  ['Y', 'accelYG'],
  ['Z', 'accelZG'],
] as const;

export const ReadingsHero = ({
  gauge,
  children,
  sample,
  ageMs,
  batteryType,
  units,
}: ReadingsHeroProps) => {
  const isBatteryLow =
    sample !== null && getBatteryLevel(sample.batteryV, batteryType) === 'low';
  return (
    <Hero
      gauge={gauge}
      left={{
        label: 'Above pad',
        quantity: formatHeight(sample?.altitudeM ?? null, units),
        ageMs,
      }}
      right={{
        label: 'Tilt',
        quantity: formatAngle(sample?.tiltDeg ?? null, 1),
        ageMs,
      }}>
      {children}
      <TileRow>
        <ValueTile
          label="Axial"
          quantity={formatAcceleration(sample?.accelAxialG ?? null)}
          ageMs={ageMs}
        />
        <ValueTile
          label="Lateral"
          quantity={formatAcceleration(sample?.accelLateralG ?? null)}
          ageMs={ageMs}
        />
        <ValueTile
          label="Pressure"
          quantity={formatPressure(sample?.pressurePa ?? null, units)}
          ageMs={ageMs}
        />
        <ValueTile
          label={isBatteryLow ? 'Battery low' : 'Battery'}
          quantity={formatVoltage(sample?.batteryV ?? null)}
          tone={isBatteryLow ? 'danger' : undefined}
          ageMs={ageMs}
        />
      </TileRow>
      <View style={styles.axes}>
        {AXIS_FIELDS.map(([axis, field]) => (
          <AppText
            key={axis}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.axis}>
            {axis} {formatAcceleration(sample?.[field] ?? null).text}
          </AppText>
        ))}
      </View>
    </Hero>
  );
};

const styles = StyleSheet.create({
  axes: {flexDirection: 'row', justifyContent: 'center', marginVertical: -4},
  axis: {width: '33%'},
});
