import {ActionMenu, type ActionMenuItem} from '../../components';
import {settingsChanged} from '../../core/settings.slice';
import type {TrackerState} from '../../domain/tracking/trackerState';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';

const STYLE_ITEMS = [
  {mapStyle: 'standard', label: 'Show standard map', icon: 'map-outline'},
  {
    mapStyle: 'satellite',
    label: 'Show satellite map',
    icon: 'satellite-variant',
  },
  {mapStyle: 'grid', label: 'Show offline grid', icon: 'grid'},
] as const;

interface MapMenuProps {
  tracker: TrackerState | null;
  onEnterCoordinates: () => void;
}

export const MapMenu = ({tracker, onEnterCoordinates}: MapMenuProps) => {
  const dispatch = useAppDispatch();
  const currentStyle = useAppSelector(state => state.settings.mapStyle);
  const exportTrack = useAsyncAction(
    useServices().recovery.shareTrackFile,
    'The track could not be exported. Try again.',
  );
  const trackId = tracker?.track.lastFix ? tracker.trackId : null;
  const exportItems: ActionMenuItem[] =
    tracker && trackId !== null
      ? (['gpx', 'kml'] as const).map(fileFormat => ({
          label: `Export track as ${fileFormat.toUpperCase()}`,
          icon: 'export-variant',
          onPress: () =>
            exportTrack.run({
              trackerSerial: tracker.serial,
              trackId,
              fileFormat,
            }),
        }))
      : [];

  return (
    <ActionMenu
      label="Map options"
      variant="header"
      items={[
        ...STYLE_ITEMS.filter(({mapStyle}) => mapStyle !== currentStyle).map(
          ({mapStyle, ...item}) => ({
            ...item,
            onPress: () => dispatch(settingsChanged({mapStyle})),
          }),
        ),
        {
          label: 'Enter coordinates',
          icon: 'flag-outline',
          onPress: onEnterCoordinates,
        },
        ...exportItems,
      ]}
    />
  );
};
