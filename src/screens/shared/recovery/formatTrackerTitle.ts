import type {TrackerView} from '../../../hooks/recovery/useTrackerView';

/** "Nose cone · #2210". The name of an unsaved tracker already ends in its serial. */
export const formatTrackerTitle = ({name, tracker}: TrackerView): string =>
  name.endsWith(` ${tracker.serial}`) ? name : `${name} · #${tracker.serial}`;
