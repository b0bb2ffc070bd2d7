import {
  flightListCleared,
  flightListRead,
} from '../../core/transfers/downloads.slice';
import {selectFlightLists} from '../../core/transfers/transfers.selectors';
import {canStoreFlights} from '../../domain/transfers/downloadRules';
import type {FlightListEntry} from '../../protocol/messages';
import type {Unsubscribe} from '../../utils/Emitter';
import {getUserMessage} from '../../utils/errors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {DeviceChannel} from '../bluetooth/DeviceChannel';
import type {ServiceContext, Startable} from '../ServiceContext';

const readAllPages = async (
  channel: DeviceChannel,
): Promise<FlightListEntry[]> => {
  const entries: FlightListEntry[] = [];
  for (;;) {
    const {flights, totalCount} = await channel.requestReply(
      {type: 'listFlights', firstIndex: entries.length},
      'flightList',
    );
    entries.push(...flights);
    if (flights.length === 0 || entries.length >= totalCount) {
      return entries;
    }
  }
};

/** Reads the flight lists of connected devices into the store. */
export class FlightLister implements Startable {
  private unsubscribe: Unsubscribe | undefined;

  constructor(private readonly context: ServiceContext) {}

  start(): void {
    const {connections, store} = this.context;
    this.unsubscribe = connections.disconnected.subscribe(({deviceId}) =>
      store.dispatch(flightListCleared({deviceId})),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Reads the lists now, and again whenever a device connects. */
  watchLists(): Unsubscribe {
    void this.refreshLists();
    return this.context.connections.connected.subscribe(
      () => void this.refreshLists(),
    );
  }

  /** Never rejects: a failure is stored as that device's list. */
  async refreshLists(): Promise<void> {
    await Promise.allSettled(
      this.context.connections
        .getConnections()
        .filter(({identity}) => canStoreFlights(identity))
        .map(connection => this.readList(connection)),
    );
  }

  /** Returns the list that was read on this connection, and reads it when there is none. */
  async getList(connection: DeviceConnection): Promise<FlightListEntry[]> {
    const lists = selectFlightLists(this.context.store.getState());
    const list = lists[connection.deviceId];
    return list?.state === 'loaded' ? list.entries : this.readList(connection);
  }

  async readList({
    deviceId,
    channel,
  }: DeviceConnection): Promise<FlightListEntry[]> {
    const {store} = this.context;
    if (selectFlightLists(store.getState())[deviceId]?.state === 'failed') {
      store.dispatch(flightListCleared({deviceId}));
    }
    try {
      const entries = await readAllPages(channel);
      store.dispatch(
        flightListRead({deviceId, list: {state: 'loaded', entries}}),
      );
      return entries;
    } catch (error) {
      if (channel.isOpen) {
        const errorMessage = getUserMessage(
          error,
          'The device sent a list that could not be read.',
        );
        store.dispatch(
          flightListRead({deviceId, list: {state: 'failed', errorMessage}}),
        );
      }
      throw error;
    }
  }
}
