import {AppText, Card, TileRow, ValueTile} from '../../components';
import {formatQuantity} from '../../domain/format';
import {getLinkState, getSuccessPct} from '../../domain/tracking/radioLink';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {LinkStatePill} from '../shared/recovery/TrackerPills';
import {PacketHistoryBar} from './PacketHistoryBar';

interface RadioLinkCardProps {
  view: TrackerView;
  hasGroundStation: boolean;
}

export const RadioLinkCard = ({
  view: {tracker, nowMs},
  hasGroundStation,
}: RadioLinkCardProps) => {
  const {link} = tracker;
  const ageMs =
    link && getLinkState(link, nowMs) !== 'connected'
      ? nowMs - link.lastHeardAtMs
      : null;
  return (
    <Card
      title="Radio link"
      titleRight={<LinkStatePill tracker={tracker} nowMs={nowMs} />}>
      {link ? (
        <>
          <PacketHistoryBar link={link} nowMs={nowMs} />
          <TileRow>
            <ValueTile
              label="Packets"
              quantity={formatQuantity(getSuccessPct(link, nowMs), '%')}
            />
            <ValueTile
              label="RSSI"
              quantity={formatQuantity(link.reception.rssiDbm, 'dBm')}
              ageMs={ageMs}
            />
            <ValueTile
              label="SNR"
              quantity={formatQuantity(link.reception.snrDb, 'dB', 1)}
              ageMs={ageMs}
            />
          </TileRow>
        </>
      ) : (
        <AppText color="textSecondary">
          {hasGroundStation
            ? 'The ground station has not heard this tracker. Check that both are on the same channel.'
            : 'Connect a ground station to follow this tracker beyond Bluetooth range.'}
        </AppText>
      )}
    </Card>
  );
};
