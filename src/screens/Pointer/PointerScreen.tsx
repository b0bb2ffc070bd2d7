import {shallowEqual} from 'react-redux';
import {
  AppText,
  ButtonRow,
  Card,
  PillButton,
  ScreenLayout,
} from '../../components';
import {selectOrigin} from '../../core/recovery/origin.selectors';
import {selectUnrecoveredTrackers} from '../../core/tracking/tracking.selectors';
import {isAirborne} from '../../domain/flightPhase';
import {formatCoordinates} from '../../domain/format';
import {isApproaching} from '../../domain/recovery/approach';
import {
  chooseTarget,
  getPointerTargets,
  TARGET_LABELS,
} from '../../domain/recovery/pointerTargets';
import {getSightLine} from '../../domain/recovery/sightLine';
import {useDisplayedTracker} from '../../hooks/recovery/useDisplayedTracker';
import {usePhonePositionWatch} from '../../hooks/recovery/usePhonePositionWatch';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {ScreenProps} from '../../navigation/routes';
import {MonitoringBanner} from '../shared/radio';
import {formatTrackerTitle} from '../shared/recovery/formatTrackerTitle';
import {LiveChargesDialog} from '../shared/recovery/LiveChargesDialog';
import {LocationNotice} from '../shared/recovery/LocationNotice';
import {LostInAirBanner} from '../shared/recovery/LostInAirBanner';
import {NoPositionCard} from '../shared/recovery/NoPositionCard';
import {PositionRow} from '../shared/recovery/PositionRow';
import {SharePositionButton} from '../shared/recovery/SharePositionButton';
import {TargetPicker} from '../shared/recovery/TargetPicker';
import {
  TrackerSourcePills,
  TrackerStatusPill,
} from '../shared/recovery/TrackerPills';
import {MarkAsRecoveredButton} from './MarkAsRecoveredButton';
import {PointerGuidance} from './PointerGuidance';

export const PointerScreen = ({navigation, route}: ScreenProps<'Pointer'>) => {
  const {trackerSerial, target: chosenKind} = route.params ?? {};
  const view = useDisplayedTracker(trackerSerial);
  const origin = useAppSelector(state => selectOrigin(state), shallowEqual);
  const enteredTarget = useAppSelector(state => state.recovery.enteredTarget);
  const unrecoveredTrackers = useAppSelector(selectUnrecoveredTrackers);
  useKeepAwake();
  usePhonePositionWatch({shouldPrompt: true});

  const targets = getPointerTargets(
    view?.tracker ?? null,
    enteredTarget,
    view?.nowMs ?? 0,
  );
  const target = chooseTarget(targets, chosenKind);
  const trackerTitle = view ? formatTrackerTitle(view) : undefined;
  if (target === null) {
    return (
      <ScreenLayout
        title="Pointer"
        subtitle={trackerTitle}
        headerRight={view && <TrackerStatusPill {...view} />}>
        <NoPositionCard trackerSerial={trackerSerial} />
      </ScreenLayout>
    );
  }

  const isEntered = target.kind === 'entered';
  const targetView = isEntered ? null : view;
  const sightLine = origin && getSightLine(origin, target.position);
  const canMarkAsRecovered =
    targetView !== null &&
    unrecoveredTrackers.includes(targetView.tracker) &&
    (!isAirborne(targetView.readout.phase) || targetView.readout.isLostInAir);
  const isAboutToRecover =
    canMarkAsRecovered &&
    target.kind !== 'pad' &&
    targetView.readout.phase !== 'pad' &&
    sightLine !== null &&
    isApproaching(sightLine, target.searchRadiusM ?? 0);
  const openEnterTarget = () =>
    navigation.navigate('EnterTarget', {trackerSerial});
  const targetControls = (
    <>
      <TargetPicker
        targets={targets}
        value={target.kind}
        onChange={kind => navigation.setParams({target: kind})}
      />
      <MonitoringBanner />
      {targetView && <TrackerSourcePills tracker={targetView.tracker} />}
    </>
  );

  return (
    <ScreenLayout
      title="Pointer"
      subtitle={isEntered ? formatCoordinates(target.position) : trackerTitle}
      headerRight={targetView && <TrackerStatusPill {...targetView} />}
      footer={
        <ButtonRow>
          {isEntered && (
            <PillButton
              label="Edit target"
              icon="flag-outline"
              variant="outline"
              onPress={openEnterTarget}
            />
          )}
          {isAboutToRecover && (
            <MarkAsRecoveredButton view={targetView} variant="primary" />
          )}
          {targetView && !isAboutToRecover && (
            <SharePositionButton trackerSerial={trackerSerial} />
          )}
          <PillButton
            label="Map"
            icon="map-outline"
            variant={isAboutToRecover ? 'outline' : 'primary'}
            onPress={() =>
              navigation.navigate('Map', {trackerSerial}, {pop: true})
            }
          />
        </ButtonRow>
      }>
      {origin && sightLine ? (
        <PointerGuidance
          origin={origin}
          target={target}
          sightLine={sightLine}
          view={targetView}>
          {targetControls}
        </PointerGuidance>
      ) : (
        <>
          <Card>
            <LocationNotice variant="page" />
          </Card>
          <Card title={TARGET_LABELS[target.kind]}>
            {targetView && <LostInAirBanner view={targetView} />}
            {targetView && target.kind === 'rocket' ? (
              <PositionRow view={targetView} position={target.position} />
            ) : (
              <AppText variant="value" selectable>
                {formatCoordinates(target.position)}
              </AppText>
            )}
            {targetControls}
          </Card>
        </>
      )}
      {!isEntered && (
        <ButtonRow>
          {canMarkAsRecovered && !isAboutToRecover && (
            <MarkAsRecoveredButton view={targetView} variant="text" />
          )}
          <PillButton
            label="Enter coordinates"
            icon="flag-outline"
            variant="text"
            onPress={openEnterTarget}
          />
        </ButtonRow>
      )}
      {view && <LiveChargesDialog tracker={view.tracker} />}
    </ScreenLayout>
  );
};
