import isEqual from 'lodash/isEqual';
import {SegmentedControl} from '../../components';
import {selectTrackerName} from '../../core/tracking/tracking.selectors';
import type {TrackerState} from '../../domain/tracking/trackerState';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectMappedTrackers} from './selectMapMarkers';

interface TrackerPickerProps {
  displayed: TrackerState | null;
  onChange: (serial: number) => void;
}

/** Chooses whose trail and values the map shows. It does not change the followed tracker. */
export const TrackerPicker = ({displayed, onChange}: TrackerPickerProps) => {
  const options = useAppSelector(
    state =>
      selectMappedTrackers(state, displayed).map(({serial}) => ({
        value: serial,
        label: selectTrackerName(state, serial),
      })),
    isEqual,
  );
  return (
    options.some(({value}) => value !== displayed?.serial) && (
      <SegmentedControl
        label="Tracker"
        options={options}
        value={displayed?.serial ?? null}
        onChange={serial => serial !== null && onChange(serial)}
      />
    )
  );
};
