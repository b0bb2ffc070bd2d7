import {formatList} from '../format';

/** Returns "channel 1", "channels 1 and 2" or "channels 1, 2 and 4". */
export const formatChannelList = (indexes: number[]): string =>
  `${indexes.length === 1 ? 'channel' : 'channels'} ${formatList(indexes)}`;
