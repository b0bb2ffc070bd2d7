import {isAnyOf} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import {armRequested} from '../../core/flightComputer/arming.slice';
import {verdictRequested} from '../../core/readiness/rocket.slice';
import {
  trackerFollowed,
  trackerRecovered,
} from '../../core/tracking/trackers.slice';
import {monitoredChannelChanged} from '../../core/tracking/tracks.slice';
import type {RadioChannel} from '../../domain/radio/channelPlans';
import type {FullTrack} from '../../domain/tracking/track';
import type {Unsubscribe} from '../../utils/Emitter';
import type {ReceivedMessage} from '../bluetooth/ConnectionManager';
import type {ServiceContext, Startable} from '../ServiceContext';
import {describeReception} from './describeReception';
import {restoreTracks} from './restoreTracks';
import {TrackArchive} from './TrackArchive';
import {TrackerOwnership} from './TrackerOwnership';
import {TrackIndex} from './TrackIndex';
import {TrackRecorder} from './TrackRecorder';

/** Whether a packet that the ground station heard on `channel` comes from monitoring or scanning. */
type MonitoredChannelPredicate = (
  groundStationId: string,
  channel: RadioChannel,
) => boolean;

export interface TrackingServices extends Startable {
  followTracker(serial: number): void;
  /** Closes the tracker's track and removes it from the unrecovered trackers. Never rejects. */
  markAsRecovered(serial: number): Promise<void>;
  /** Rejects with UserFacingError when the track's file is missing or damaged. */
  readTrack(trackId: string): Promise<FullTrack>;
  /** An open track keeps its last known position. Never rejects. */
  deleteTrack(trackId: string): Promise<void>;
  setMonitoredChannelPredicate(predicate: MonitoredChannelPredicate): void;
  /** Chooses the channel whose tracker the screens show; null returns to the followed tracker. */
  setMonitoredChannel(channel: RadioChannel | null): void;
}

export const createTrackingServices = (
  context: ServiceContext,
): TrackingServices => {
  const {store, clock, connections, saveState} = context;
  const index = new TrackIndex(store);
  const archive = new TrackArchive(context, index);
  const recorder = new TrackRecorder(context, index, archive);
  const ownership = new TrackerOwnership(store, serial =>
    recorder.getRealTrack(serial),
  );
  let isMonitoredChannel: MonitoredChannelPredicate = () => false;
  let subscriptions: Unsubscribe[] = [];

  const handleMessage = ({
    connection: {deviceId, delivery},
    message,
    receivedAtMs,
  }: ReceivedMessage) => {
    if (message.type !== 'trackerPacket') {
      return;
    }
    const {packet} = message;
    const serial = packet.trackerSerial;
    const heardAtMs = receivedAtMs - delivery.delayMs;
    const received = describeReception(context, deviceId, packet, heardAtMs);
    if (packet.radio && isMonitoredChannel(deviceId, packet.radio)) {
      recorder.recordPacket('monitored', received, heardAtMs);
      return;
    }
    const previousTrack = recorder.getRealTrack(serial);
    ownership.followByDefault(serial);
    recorder.recordPacket(
      packet.isSimulated ? 'simulated' : 'real',
      received,
      heardAtMs,
    );
    ownership.checkReturnToUse(serial, previousTrack);
  };

  return {
    start: async () => {
      subscriptions = [
        connections.messages.subscribe(handleMessage),
        connections.connected.subscribe(({identity: {kind, serial}}) => {
          if (kind === 'tracker') {
            ownership.handleConnection(serial);
          }
        }),
        context.startListening({
          matcher: isAnyOf(armRequested, verdictRequested),
          effect: () =>
            ownership.handleLaunchPreparation(clock.getMonotonicMs()),
        }),
      ];
      ownership.addSavedTrackers();
      const openTracks = await restoreTracks(context, index, archive);
      recorder.resumeTracks(openTracks);
      const newestPacket = openTracks[0]?.track.lastPacket;
      if (newestPacket) {
        ownership.followByDefault(newestPacket.packet.trackerSerial);
      }
    },
    stop: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      recorder.stop();
      archive.stop();
    },
    followTracker: serial => {
      store.dispatch(trackerFollowed({serial}));
    },
    markAsRecovered: async serial => {
      store.dispatch(
        trackerRecovered({serial, recoveredAt: clock.getWallTimeMs()}),
      );
      await recorder.closeTracks(serial);
      await saveState().catch(noop);
    },
    readTrack: trackId => archive.readTrack(trackId),
    deleteTrack: trackId => archive.deleteTrack(trackId),
    setMonitoredChannelPredicate: predicate => {
      isMonitoredChannel = predicate;
    },
    setMonitoredChannel: channel => {
      recorder.forgetMonitoredTrackers();
      store.dispatch(monitoredChannelChanged(channel));
    },
  };
};
