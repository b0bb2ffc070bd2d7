import type {ReactNode} from 'react';
import {Hero, RingGauge} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectOwnChannel} from '../../core/radio/radio.selectors';
import type {Device} from '../../domain/devices/device';
import {
  createQuantity,
  formatQuantity,
  MISSING_QUANTITY,
} from '../../domain/format';
import {
  CHANNEL_PLAN_DETAILS,
  formatRadioChannel,
} from '../../domain/radio/channelPlans';
import {useAppSelector} from '../../hooks/storeHooks';
import type {ChannelAssessment} from './selectChannelAssessment';
import type {ChannelChoice} from './useChannelChoice';

interface Props {
  tracker: Device | null;
  groundStation: Device | null;
  choice: ChannelChoice;
  availability: ChannelAssessment['availability'];
  children: ReactNode;
}

const AVAILABILITIES = {
  unchecked: {tone: 'unknown', caption: 'Not scanned'},
  free: {tone: 'good', caption: 'Free'},
  own: {tone: 'info', caption: 'Your channel'},
  inUse: {tone: 'caution', caption: 'In use'},
} as const;

const useChannelReading = (role: string, device: Device | null) => {
  const channel = useAppSelector(
    state => device && selectOwnChannel(state, device.id),
  );
  const isRemembered = useAppSelector(
    state => device !== null && !selectIsConnected(state, device.id),
  );
  return {
    label: isRemembered ? `${role}, last seen` : role,
    quantity: channel
      ? createQuantity(formatRadioChannel(channel))
      : MISSING_QUANTITY,
  };
};

/** The chosen channel, between the channels that the two devices are on now. */
export const ChannelHero = ({
  tracker,
  groundStation,
  choice,
  availability,
  children,
}: Props) => (
  <Hero
    left={useChannelReading('Tracker', tracker)}
    right={useChannelReading('Station', groundStation)}
    gauge={
      <RingGauge
        {...(choice.channel && AVAILABILITIES[availability])}
        progress={choice.channel && availability !== 'unchecked' ? 1 : 0}
        label={CHANNEL_PLAN_DETAILS[choice.plan].label}
        value={formatQuantity(choice.channel?.channel ?? null)}
      />
    }>
    {children}
  </Hero>
);
