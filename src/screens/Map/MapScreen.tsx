import isEqual from 'lodash/isEqual';
import {StyleSheet, View} from 'react-native';
import {ScreenLayout} from '../../components';
import {useDisplayedTracker} from '../../hooks/recovery/useDisplayedTracker';
import {usePhonePositionWatch} from '../../hooks/recovery/usePhonePositionWatch';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';
import {formatTrackerTitle} from '../shared/recovery/formatTrackerTitle';
import {LiveChargesDialog} from '../shared/recovery/LiveChargesDialog';
import {NoPositionCard} from '../shared/recovery/NoPositionCard';
import {TrackerStatusPill} from '../shared/recovery/TrackerPills';
import {MapCanvas} from './MapCanvas';
import {MapMenu} from './MapMenu';
import {findDestinationMarker, selectMapMarkers} from './selectMapMarkers';
import {TelemetryStrip} from './TelemetryStrip';
import {TrackerPicker} from './TrackerPicker';

export const MapScreen = ({navigation, route}: ScreenProps<'Map'>) => {
  const trackerSerial = route.params?.trackerSerial;
  const view = useDisplayedTracker(trackerSerial);
  const tracker = view?.tracker ?? null;
  const markers = useAppSelector(
    state => selectMapMarkers(state, tracker),
    isEqual,
  );
  const hasMarkers = markers.length > 0;
  useKeepAwake();
  usePhonePositionWatch({shouldPrompt: true});

  return (
    <ScreenLayout
      title="Map"
      subtitle={view ? formatTrackerTitle(view) : undefined}
      mode={hasMarkers ? 'fullBleed' : 'scroll'}
      headerRight={
        <>
          {view && <TrackerStatusPill {...view} />}
          <View style={styles.menu}>
            <MapMenu
              tracker={tracker}
              onEnterCoordinates={() =>
                navigation.navigate('EnterTarget', {trackerSerial})
              }
            />
          </View>
        </>
      }>
      {hasMarkers ? (
        <MapCanvas
          markers={markers}
          destination={findDestinationMarker(markers, tracker)}
          track={tracker?.track}>
          <TelemetryStrip view={view} trackerSerial={trackerSerial}>
            <TrackerPicker
              displayed={tracker}
              onChange={serial => navigation.setParams({trackerSerial: serial})}
            />
          </TelemetryStrip>
        </MapCanvas>
      ) : (
        <NoPositionCard trackerSerial={trackerSerial} />
      )}
      {tracker && <LiveChargesDialog tracker={tracker} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({menu: {marginRight: -SPACING.md}});
