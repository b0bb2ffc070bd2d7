import upperFirst from 'lodash/upperFirst';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  AppText,
  ButtonRow,
  Card,
  Divider,
  PillButton,
  StatusPill,
  useCardContentWidth,
} from '../../components';
import {
  formatAge,
  formatCoordinates,
  formatDistance,
} from '../../domain/format';
import {createGeoUri} from '../../domain/recovery/mapLinks';
import type {SharedPosition} from '../../domain/recovery/sharedPosition';
import {usePositionSharing} from '../../hooks/recovery/usePositionSharing';
import {useUnits} from '../../hooks/storeHooks';
import {LIGHT_COLORS, RADIUS, SPACING} from '../../theme';

const MAX_CODE_HEIGHT_RATIO = 0.31;
/** Scanners need a light border around the code. */
const QUIET_ZONE = SPACING.xl;

interface SharedPositionCardProps {
  position: SharedPosition;
  isStale: boolean;
  children: ReactNode;
}

export const SharedPositionCard = ({
  position: {position, description, searchRadiusM, ageMs},
  isStale,
  children,
}: SharedPositionCardProps) => {
  const units = useUnits();
  const codeSize = Math.min(
    useCardContentWidth() - 2 * QUIET_ZONE,
    useWindowDimensions().height * MAX_CODE_HEIGHT_RATIO,
  );
  return (
    <Card>
      {children}
      <View
        accessible
        role="img"
        aria-label="QR code of the position"
        style={styles.code}>
        <QRCode
          value={createGeoUri(position)}
          size={codeSize}
          color={LIGHT_COLORS.text}
          backgroundColor={LIGHT_COLORS.card}
        />
      </View>
      <View style={styles.details}>
        <AppText variant="value" align="center" selectable>
          {formatCoordinates(position)}
        </AppText>
        <AppText
          align="center"
          color={searchRadiusM === null ? 'textSecondary' : 'prediction'}>
          {upperFirst(description)}
          {searchRadiusM !== null &&
            `, within ${formatDistance(searchRadiusM, units).text}`}
        </AppText>
        <StatusPill
          tone={isStale ? 'caution' : 'good'}
          icon={isStale ? 'clock-alert-outline' : 'crosshairs-gps'}
          label={`Last fix ${formatAge(ageMs)}`}
          announcement={
            isStale ? 'The position is old' : 'The position is live'
          }
        />
      </View>
      <Divider />
      <AppText variant="caption" color="textSecondary" align="center">
        Your crew points a phone camera at the code to open this position in
        their map app. The code needs no signal.
      </AppText>
    </Card>
  );
};

export const ShareButtons = ({position}: {position: SharedPosition}) => {
  const {copyPosition, sharePosition} = usePositionSharing(position);
  return (
    <ButtonRow>
      <PillButton
        label="Copy"
        icon="content-copy"
        variant="outline"
        onPress={copyPosition}
      />
      <PillButton label="Share" icon="share-variant" onPress={sharePosition} />
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: RADIUS.tile,
    backgroundColor: LIGHT_COLORS.card,
  },
  details: {alignItems: 'center', gap: SPACING.xs},
});
