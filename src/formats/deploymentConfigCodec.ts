import {
  type ChannelDeployment,
  DEPLOYMENT_LIMITS,
  DEPLOYMENT_TRIGGERS,
  type DeploymentConfig,
  TIMER_EVENTS,
} from '../domain/flightComputer/deploymentConfig';
import {PYRO_CHANNEL_INDEXES} from '../domain/flightComputer/liveSample';
import {type Codec, decodeBytes, encodeValue} from '../utils/binary/Codec';
import {
  boolean,
  enumeration,
  fixedList,
  struct,
  transform,
} from '../utils/binary/compositeCodecs';
import {
  bounded,
  fixedPoint,
  uint16,
  uint32,
} from '../utils/binary/numberCodecs';

const DEPLOYMENT_CONFIG_BYTE_COUNT = 37;

const storedChannelCodec = struct({
  trigger: enumeration(DEPLOYMENT_TRIGGERS),
  event: enumeration(TIMER_EVENTS),
  thresholdM: bounded(fixedPoint(uint32, 100), DEPLOYMENT_LIMITS.thresholdM),
  delayS: bounded(fixedPoint(uint16, 100), DEPLOYMENT_LIMITS.delayS),
});
type StoredChannel = ReturnType<typeof storedChannelCodec.read>;

const fromStoredChannel = (
  {trigger, event, thresholdM, delayS}: StoredChannel,
  listIndex: number,
): ChannelDeployment => {
  const index = listIndex + 1;
  switch (trigger) {
    case 'off':
      return {index, trigger};
    case 'apogee':
    case 'burnout':
      return {index, trigger, delayS};
    case 'descentAltitude':
      return {index, trigger, thresholdM, delayS};
    case 'timeAfterEvent':
      return {index, trigger, event, delayS};
  }
};

const toStoredChannel = (channel: ChannelDeployment): StoredChannel => ({
  event: 'liftoff',
  thresholdM: 0,
  delayS: 0,
  ...channel,
});

/** The layout on the wire and inside a recording. */
export const deploymentConfigCodec: Codec<DeploymentConfig> = struct({
  channels: transform(
    fixedList(storedChannelCodec, PYRO_CHANNEL_INDEXES.length),
    channels => channels.map(fromStoredChannel),
    channels => channels.map(toStoredChannel),
  ),
  isAbortOnTiltEnabled: boolean,
  abortTiltDeg: bounded(fixedPoint(uint16, 10), DEPLOYMENT_LIMITS.abortTiltDeg),
  abortWindowS: bounded(
    fixedPoint(uint16, 100),
    DEPLOYMENT_LIMITS.abortWindowS,
  ),
});

/** Returns `config` as a device holds it after a write. */
export const roundToWirePrecision = (
  config: DeploymentConfig,
): DeploymentConfig =>
  decodeBytes(
    deploymentConfigCodec,
    encodeValue(deploymentConfigCodec, config, DEPLOYMENT_CONFIG_BYTE_COUNT),
  );
