import {SegmentedControl} from '../../../components';
import {
  type PointerTarget,
  type PointerTargetKind,
  TARGET_LABELS,
} from '../../../domain/recovery/pointerTargets';

interface TargetPickerProps {
  targets: readonly PointerTarget[];
  value: PointerTargetKind;
  onChange: (kind: PointerTargetKind) => void;
}

const MAX_FULL_LABEL_COUNT = 3;

export const TargetPicker = ({targets, value, onChange}: TargetPickerProps) =>
  targets.length > 1 && (
    <SegmentedControl
      label="Target"
      options={targets.map(({kind}) => ({
        value: kind,
        label:
          kind === 'prediction' && targets.length > MAX_FULL_LABEL_COUNT
            ? 'Predicted'
            : TARGET_LABELS[kind],
      }))}
      value={value}
      onChange={onChange}
    />
  );
