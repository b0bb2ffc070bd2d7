import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {Icon, IconAvatar, ListRow, TONE_ICONS} from '../../components';
import type {ImportResult} from '../../domain/flights/importResult';
import {formatCount} from '../../domain/format';
import type {AppNavigation} from '../../navigation/routes';

interface ImportResultRowProps {
  result: ImportResult;
  earlierResults: ImportResult[];
}

const TONES = {imported: 'good', duplicate: 'info', refused: 'danger'} as const;

const getFlightIds = (result: ImportResult): string[] =>
  result.outcome === 'refused' ? [] : result.flightIds;

const describeResult = ({result, earlierResults}: ImportResultRowProps) => {
  switch (result.outcome) {
    case 'imported':
      // A Blue Raven's low-rate and high-rate files make one flight.
      return earlierResults.some(earlier =>
        isEqual(getFlightIds(earlier), result.flightIds),
      )
        ? 'Added to the same flight.'
        : `Imported ${formatCount(result.flightIds.length, 'flight')}.`;
    case 'duplicate':
      return 'Already on this phone.';
    case 'refused':
      return `Not imported. ${result.message}`;
  }
};

/** Opens the review when the file held one flight, which may be far down the list. */
export const ImportResultRow = (props: ImportResultRowProps) => {
  const navigation = useNavigation<AppNavigation>();
  const {result} = props;
  const tone = TONES[result.outcome];
  const [flightId, otherFlightId] = getFlightIds(result);
  const openReview =
    flightId !== undefined && otherFlightId === undefined
      ? () => navigation.navigate('FlightReview', {flightId})
      : undefined;
  return (
    <ListRow
      title={result.fileName}
      subtitle={describeResult(props)}
      left={<IconAvatar icon={TONE_ICONS[tone]} tone={tone} size={36} />}
      right={openReview && <Icon name="chevron-right" color="textSecondary" />}
      onPress={openReview}
    />
  );
};
