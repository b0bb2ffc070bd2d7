import groupBy from 'lodash/groupBy';
import upperFirst from 'lodash/upperFirst';
import type {
  ChannelState,
  ChannelStatus,
} from '../../domain/flightComputer/channelStatus';
import {formatChannelList} from '../../domain/flightComputer/formatChannelList';
import {joinSentences} from '../../domain/voice/phrases';

const STATE_TEXTS: Record<ChannelState, string> = {
  armed: 'armed',
  armedWithoutContinuity: 'armed without continuity',
  arming: 'pending',
  disarming: 'pending',
  disarmed: 'disarmed',
  fired: 'fired',
  unknown: 'unknown',
};

const describeStatus = ({state, continuity}: ChannelStatus): string =>
  continuity && (state === 'armed' || state === 'disarmed')
    ? `${STATE_TEXTS[state]} with continuity`
    : STATE_TEXTS[state];

/** One sentence per state, such as "Channels 1 and 2 armed with continuity. Channels 3 and 4 disarmed." */
export const describeChannelStatuses = (statuses: ChannelStatus[]): string =>
  joinSentences(
    Object.entries(groupBy(statuses, describeStatus)).map(
      ([text, group]) =>
        `${upperFirst(formatChannelList(group.map(({index}) => index)))} ${text}`,
    ),
  );
