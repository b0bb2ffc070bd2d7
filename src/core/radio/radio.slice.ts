import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  ChannelActivity,
  ChannelPlan,
  RadioChannel,
  RadioState,
} from '../../domain/radio/channelPlans';
import {type ChannelScan, getPlanScan} from '../../domain/radio/channelScan';
import type {ClockSync} from '../../domain/radio/clockSync';
import type {TrackerOptions} from '../../domain/radio/trackerOptions';
import {connectionStateChanged} from '../devices/connections.slice';

/** What is known of a device on its current connection. */
interface DeviceRadio {
  /** Null from the start of a write or a scan until the channel is read again. */
  tuned?: RadioState | null;
  trackerOptions?: TrackerOptions | null;
  clockSync?: ClockSync;
}

export interface Monitoring {
  groundStationId: string;
  channel: RadioChannel;
}

interface RadioSliceState {
  byDeviceId: Record<string, DeviceRadio>;
  /** The latest scan. */
  scan: ChannelScan | null;
  monitoring: Monitoring | null;
}

const initialState: RadioSliceState = {
  byDeviceId: {},
  scan: null,
  monitoring: null,
};

export const radioSlice = createSlice({
  name: 'radio',
  initialState,
  reducers: {
    deviceRadioChanged: (
      state,
      action: PayloadAction<{deviceId: string; changes: DeviceRadio}>,
    ) => {
      const {deviceId, changes} = action.payload;
      state.byDeviceId[deviceId] = {...state.byDeviceId[deviceId], ...changes};
    },
    scanStarted: (
      state,
      action: PayloadAction<
        Pick<ChannelScan, 'groundStationId' | 'startedAtMs'> & {
          plans: readonly ChannelPlan[];
        }
      >,
    ) => {
      state.scan = {
        ...action.payload,
        status: 'running',
        failureMessage: null,
        plans: action.payload.plans.map(plan => ({
          plan,
          scannedChannelCount: 0,
          activities: [],
        })),
      };
    },
    channelsScanned: (
      state,
      action: PayloadAction<{
        plan: ChannelPlan;
        channelCount: number;
        activities: ChannelActivity[];
      }>,
    ) => {
      const {plan, channelCount, activities} = action.payload;
      const planScan = getPlanScan(state.scan, plan);
      if (planScan !== null) {
        planScan.scannedChannelCount += channelCount;
        planScan.activities.push(...activities);
      }
    },
    scanEnded: (
      state,
      action: PayloadAction<Pick<ChannelScan, 'status' | 'failureMessage'>>,
    ) => {
      state.scan &&= {...state.scan, ...action.payload};
    },
    monitoringChanged: (state, action: PayloadAction<Monitoring | null>) => {
      state.monitoring = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(connectionStateChanged, (state, {payload: {deviceId}}) => {
      delete state.byDeviceId[deviceId];
    });
  },
});

export const {
  deviceRadioChanged,
  scanStarted,
  channelsScanned,
  scanEnded,
  monitoringChanged,
} = radioSlice.actions;
