import {formatList} from '../format';
import {
  type ChannelChange,
  type ChannelReadBack,
  getChangeOutcome,
} from './channelChange';
import {formatRadioChannel} from './channelPlans';

interface ChangeDescription {
  tone: 'good' | 'caution' | 'danger';
  title: string;
  message: string;
}

const describeReadBack = (readBack: ChannelReadBack): string =>
  readBack.state === null
    ? `${readBack.name} did not confirm its channel`
    : `${readBack.name} is on ${formatRadioChannel(readBack.state)}`;

export const describeChannelChange = (
  change: ChannelChange,
): ChangeDescription => {
  const {requested, readBacks} = change;
  const requestedText = formatRadioChannel(requested);
  const report = formatList(readBacks.map(describeReadBack));
  switch (getChangeOutcome(change)) {
    case 'changed':
      return {
        tone: 'good',
        title: `Now on ${requestedText}`,
        message: `${formatList(readBacks.map(({name}) => name))} confirmed it.`,
      };
    case 'otherChannel':
      return {
        tone: 'caution',
        title: 'Not the channel you chose',
        message: `You chose ${requestedText}, but ${report}.`,
      };
    case 'split':
      return {
        tone: 'danger',
        title: 'The channels differ',
        message: `${report}, so they cannot hear each other.`,
      };
    case 'unconfirmed':
      return {
        tone: 'danger',
        title: 'Change not confirmed',
        message: `${report}. Check the radio link before you fly.`,
      };
  }
};
