import {useState} from 'react';
import {ScreenLayout} from '../../components';
import {
  chooseTarget,
  getTrackerTargets,
  type PointerTargetKind,
} from '../../domain/recovery/pointerTargets';
import {createSharedPosition} from '../../domain/recovery/sharedPosition';
import {useDisplayedTracker} from '../../hooks/recovery/useDisplayedTracker';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {ScreenProps} from '../../navigation/routes';
import {formatTrackerTitle} from '../shared/recovery/formatTrackerTitle';
import {NoPositionCard} from '../shared/recovery/NoPositionCard';
import {TargetPicker} from '../shared/recovery/TargetPicker';
import {ShareButtons, SharedPositionCard} from './SharedPositionViews';

export const SharePositionScreen = ({route}: ScreenProps<'SharePosition'>) => {
  const trackerSerial = route.params?.trackerSerial;
  const view = useDisplayedTracker(trackerSerial);
  const [chosenKind, setChosenKind] = useState<PointerTargetKind>();
  useKeepAwake();

  const targets = (
    view ? getTrackerTargets(view.tracker, view.nowMs) : []
  ).filter(({kind}) => kind !== 'pad');
  const target = chooseTarget(targets, chosenKind);
  const position =
    view &&
    target &&
    createSharedPosition(view.tracker, view.name, target, view.nowMs);

  return (
    <ScreenLayout
      title="Share position"
      subtitle={view ? formatTrackerTitle(view) : undefined}
      footer={position && <ShareButtons position={position} />}>
      {target && position ? (
        <SharedPositionCard
          position={position}
          isStale={target.staleAgeMs !== null}>
          <TargetPicker
            targets={targets}
            value={target.kind}
            onChange={setChosenKind}
          />
        </SharedPositionCard>
      ) : (
        <NoPositionCard trackerSerial={trackerSerial} />
      )}
    </ScreenLayout>
  );
};
