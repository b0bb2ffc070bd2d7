import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useCardContentWidth} from '../../components';
import {
  getPacketHistory,
  type RadioLink,
} from '../../domain/tracking/radioLink';
import {useTheme} from '../../theme';

const BAR_COUNT = 60;
const HEIGHT = 20;
const BAR_WIDTH_RATIO = 0.62;

interface PacketHistoryBarProps {
  link: RadioLink;
  nowMs: number;
}

/** One bar per expected packet, newest on the right. A missed packet is short as well as red. */
export const PacketHistoryBar = ({link, nowMs}: PacketHistoryBarProps) => {
  const {colors} = useTheme();
  const width = useCardContentWidth();
  const history = getPacketHistory(link, nowMs, BAR_COUNT);
  const slots = [
    ...Array<null>(BAR_COUNT - history.length).fill(null),
    ...history,
  ];
  const pitch = width / BAR_COUNT;
  const createPath = (slotValue: boolean | null, top: number) =>
    slots
      .map((slot, index) =>
        slot === slotValue
          ? `M${((index + 0.5) * pitch).toFixed(1)} ${top}V${HEIGHT - 2}`
          : '',
      )
      .join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`${history.filter(Boolean).length} of the last ${history.length} packets arrived`}>
      <Svg
        width={width}
        height={HEIGHT}
        strokeWidth={pitch * BAR_WIDTH_RATIO}
        strokeLinecap="round">
        <Path d={createPath(null, 2)} stroke={colors.divider} />
        <Path d={createPath(true, 2)} stroke={colors.action} />
        <Path
          d={createPath(false, HEIGHT / 2)}
          stroke={colors.status.danger.ring}
        />
      </Svg>
    </View>
  );
};
