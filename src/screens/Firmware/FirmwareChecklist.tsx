import {Card, ChecklistRow} from '../../components';
import type {FirmwareCheck} from '../../core/transfers/firmwareChecks.selectors';

const RESULT_PROPS = {
  passed: {tone: 'good', statusLabel: 'OK'},
  failed: {tone: 'danger', statusLabel: 'Not met'},
  unknown: {tone: 'unknown', statusLabel: 'Unknown'},
} as const;

export const FirmwareChecklist = ({checks}: {checks: FirmwareCheck[]}) => (
  <Card title="Before you update">
    {checks.map(({label, result, detail}) => (
      <ChecklistRow
        key={label}
        label={label}
        detail={detail}
        {...RESULT_PROPS[result]}
      />
    ))}
  </Card>
);
