import upperFirst from 'lodash/upperFirst';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Card,
  Icon,
  QuantityText,
  useChangeAnnouncement,
  useColumnWidth,
} from '../../components';
import {
  formatElapsedTime,
  formatBearing,
  formatDistance,
  spellCompassPoint,
} from '../../domain/format';
import {ORIGIN_LABELS} from '../../domain/recovery/origin';
import {formatTurn, getTurnDeg} from '../../domain/recovery/pointer';
import {
  type PointerTarget,
  TARGET_LABELS,
} from '../../domain/recovery/pointerTargets';
import type {SightLine} from '../../domain/recovery/sightLine';
import type {UnitSystem} from '../../domain/settings';
import {COMPACT_MAX_FONT_SCALE, SPACING} from '../../theme';
import {PointerDial} from './PointerDial';
import type {Heading} from './useHeading';

interface PointerHeroProps {
  target: PointerTarget;
  sightLine: SightLine;
  heading: Heading;
  /** Set within the GPS error, where it replaces the direction. */
  nearMessage: string | null;
  /** Shrinks the dial to make room for a notice in the card. */
  isCompact: boolean;
  units: UnitSystem;
  /** The content of the card that the dial overlaps. */
  children: ReactNode;
}

const CARD_OVERLAP = 44;
const DIAL_HEIGHT_RATIO = 0.365;
const COMPACT_DIAL_HEIGHT_RATIO = 0.29;
const MAX_DIAL_SIZE = 380;
const MIN_TALL_WINDOW_HEIGHT = 700;

const formatInstruction = (
  {bearingDeg}: SightLine,
  {trueDeg}: Heading,
): string =>
  trueDeg === null
    ? `Head ${spellCompassPoint(bearingDeg)}`
    : formatTurn(getTurnDeg(trueDeg, bearingDeg));

export const PointerHero = ({
  target,
  sightLine,
  heading,
  nearMessage,
  isCompact,
  units,
  children,
}: PointerHeroProps) => {
  const {height} = useWindowDimensions();
  const columnWidth = useColumnWidth();
  const dialSize = Math.min(
    columnWidth - 2 * SPACING.lg,
    height * (isCompact ? COMPACT_DIAL_HEIGHT_RATIO : DIAL_HEIGHT_RATIO),
    MAX_DIAL_SIZE,
  );
  const isNear = nearMessage !== null;
  const directionMode = heading.trueDeg === null ? 'rose' : 'arrow';
  const mode = isNear ? 'near' : directionMode;
  useChangeAnnouncement(nearMessage ?? 'Follow the pointer');
  const {staleAgeMs} = target;
  const isPrediction = target.searchRadiusM !== null;
  const dialTextProps = {
    variant: 'hero',
    fontSize: dialSize / (isNear ? 10 : 6),
    color: 'onHeader',
    maxFontScale: 1,
  } as const;

  return (
    <View>
      <View accessible style={styles.headline}>
        <QuantityText
          quantity={formatDistance(sightLine.distanceM, units)}
          variant="display"
          fontSize={height < MIN_TALL_WINDOW_HEIGHT ? 40 : 54}
          color={staleAgeMs === null ? 'onGradient' : 'onHeaderSecondary'}
          unitColor="onGradientSecondary"
          maxWidth={columnWidth}
          maxFontScale={1.2}
        />
        <AppText
          variant="heading"
          color="onGradient"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {nearMessage ?? formatInstruction(sightLine, heading)}
        </AppText>
        <AppText
          variant="caption"
          color="onGradientSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {upperFirst(ORIGIN_LABELS[sightLine.originKind])} to the{' '}
          {TARGET_LABELS[
            isPrediction ? 'prediction' : target.kind
          ].toLowerCase()}
          {staleAgeMs !== null && ` · ${formatElapsedTime(staleAgeMs)} old`}
        </AppText>
      </View>
      <PointerDial
        size={dialSize}
        mode={mode}
        bearingDeg={sightLine.bearingDeg}
        headingDeg={heading.animatedDeg}
        isPrediction={isPrediction}>
        {mode === 'rose' && (
          <QuantityText
            quantity={formatBearing(sightLine.bearingDeg)}
            {...dialTextProps}
          />
        )}
        {mode === 'near' && (
          <>
            <Icon name="eye-outline" size={dialSize / 9} color="onHeader" />
            <AppText
              variant="caption"
              color="onHeader"
              allowFontScaling={false}>
              Look within
            </AppText>
            <QuantityText
              quantity={formatDistance(
                sightLine.combinedErrorM + (target.searchRadiusM ?? 0),
                units,
              )}
              {...dialTextProps}
            />
          </>
        )}
      </PointerDial>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: {
    alignItems: 'center',
    marginTop: -SPACING.xs,
    marginBottom: SPACING.md,
  },
  card: {marginTop: -CARD_OVERLAP, paddingTop: CARD_OVERLAP + SPACING.md},
});
