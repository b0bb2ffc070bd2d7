import {showToast} from '../../components';
import {
  formatSharedPosition,
  type SharedPosition,
} from '../../domain/recovery/sharedPosition';
import {useUnits} from '../storeHooks';
import {useAsyncAction} from '../useAsyncAction';
import {useServices} from '../useServices';

export const usePositionSharing = (position: SharedPosition) => {
  const {adapters, clock} = useServices();
  const units = useUnits();
  const formatText = () =>
    formatSharedPosition(position, clock.getWallTimeMs(), units);
  const share = useAsyncAction(
    () => adapters.shareSheet.shareText(formatText()),
    'The position could not be shared. Copy it instead.',
  );
  return {
    sharePosition: share.run,
    copyPosition: () => {
      adapters.clipboard.setText(formatText());
      showToast('good', 'Position copied');
    },
  };
};
