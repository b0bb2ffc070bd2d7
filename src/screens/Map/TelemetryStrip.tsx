import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  AppText,
  ButtonRow,
  PillButton,
  TileRow,
  ValueTile,
} from '../../components';
import {selectSightLine} from '../../core/recovery/origin.selectors';
import {formatHeight, formatSpeed} from '../../domain/format';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import type {AppNavigation} from '../../navigation/routes';
import {MonitoringBanner} from '../shared/radio';
import {getSightLineReadings} from '../shared/recovery/getSightLineReadings';
import {LocationNotice} from '../shared/recovery/LocationNotice';
import {SharePositionButton} from '../shared/recovery/SharePositionButton';
import {TrackerSourcePills} from '../shared/recovery/TrackerPills';

interface TelemetryStripProps {
  view: TrackerView | null;
  trackerSerial: number | undefined;
  /** The tracker picker. */
  children: ReactNode;
}

const MIN_FOUR_TILE_WIDTH = 375;

/** Live values of the displayed tracker, or the way to the entered coordinates without one. */
export const TelemetryStrip = ({
  view,
  trackerSerial,
  children,
}: TelemetryStripProps) => {
  const navigation = useNavigation<AppNavigation>();
  const units = useUnits();
  const enteredTarget = useAppSelector(state => state.recovery.enteredTarget);
  const fix = view?.tracker.track.lastFix;
  const sightLine = useAppSelector(
    state => selectSightLine(state, fix ?? enteredTarget),
    shallowEqual,
  );
  // A second row of tiles would cover half of a small phone's map.
  const hasRoomForSpeed =
    useWindowDimensions().width >= MIN_FOUR_TILE_WIDTH || sightLine === null;
  const ageMs = view?.readout.staleAgeMs;

  return (
    <>
      {children}
      {view && <TrackerSourcePills tracker={view.tracker} />}
      {fix || sightLine ? (
        <TileRow>
          {fix && (
            <ValueTile
              label={view.readout.heightLabel}
              quantity={formatHeight(view.readout.heightM, units)}
              ageMs={ageMs}
            />
          )}
          {fix && hasRoomForSpeed && (
            <ValueTile
              label="Vertical"
              quantity={formatSpeed(fix.verticalSpeedMps, units)}
              ageMs={ageMs}
            />
          )}
          {getSightLineReadings(sightLine, units).map(reading => (
            <ValueTile key={reading.label} {...reading} ageMs={ageMs} />
          ))}
        </TileRow>
      ) : null}
      <MonitoringBanner />
      {!fix && !enteredTarget && (
        <AppText color="textSecondary" align="center">
          No tracker position yet. It appears once your tracker has a GPS fix
          and is heard.
        </AppText>
      )}
      {(fix || enteredTarget) && !sightLine && (
        <LocationNotice variant="banner" />
      )}
      <ButtonRow>
        {fix && <SharePositionButton trackerSerial={trackerSerial} />}
        {fix || enteredTarget ? (
          <PillButton
            label="Pointer"
            icon="navigation"
            onPress={() =>
              navigation.navigate(
                'Pointer',
                {trackerSerial},
                {pop: true, merge: true},
              )
            }
          />
        ) : (
          <PillButton
            label="Enter coordinates"
            icon="flag-outline"
            onPress={() => navigation.navigate('EnterTarget', {trackerSerial})}
          />
        )}
      </ButtonRow>
    </>
  );
};
