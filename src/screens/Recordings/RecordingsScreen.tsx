import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SCREEN_LIST_PROPS, ScreenLayout} from '../../components';
import {selectLaunches} from '../../core/flights/flights.selectors';
import {selectDeviceListings} from '../../core/transfers/deviceListings.selectors';
import {selectDownloadSummary} from '../../core/transfers/transfers.selectors';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {SCREEN_MARGIN} from '../../theme';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {buildRecordingRows, type RecordingRow} from './buildRecordingRows';
import {DownloadHero} from './DownloadHero';
import {ImportStatus} from './ImportStatus';
import {LibraryHero} from './LibraryHero';
import {RecordingListRow} from './RecordingListRow';
import {RecordingsFooter} from './RecordingsFooter';

const renderRow = ({item}: {item: RecordingRow}) => (
  <RecordingListRow row={item} />
);

export const RecordingsScreen = ({route}: ScreenProps<'Recordings'>) => {
  const deviceId = route.params?.deviceId;
  const {lister} = useServices().transfers;
  const units = useUnits();
  const listings = useAppSelector(selectDeviceListings);
  const launches = useAppSelector(selectLaunches);
  const currentDownload = useAppSelector(
    state => selectDownloadSummary(state).currentFlight,
  );
  const rows = useMemo(
    () => buildRecordingRows(listings, launches, deviceId),
    [listings, launches, deviceId],
  );
  const listRef = useRef<FlatList<RecordingRow>>(null);

  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? lister.watchLists() : undefined),
    [lister, isFocused],
  );

  return (
    <ScreenLayout
      title="Recordings"
      mode="fixed"
      footer={
        <RecordingsFooter
          listings={listings}
          onAction={() =>
            listRef.current?.scrollToOffset({offset: 0, animated: false})
          }
        />
      }>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        windowSize={7}
        {...SCREEN_LIST_PROPS}
        ListHeaderComponent={
          <View style={styles.header}>
            {currentDownload ? (
              <DownloadHero flight={currentDownload} />
            ) : (
              <LibraryHero
                listings={listings}
                launches={launches}
                units={units}
              />
            )}
            <ImportStatus />
            {deviceId !== undefined && <ConnectionNotice deviceId={deviceId} />}
          </View>
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({header: {gap: SCREEN_MARGIN}});
