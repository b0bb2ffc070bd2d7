import {SegmentedControl} from '../../../components';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
} from '../../../domain/radio/channelPlans';

interface Props {
  plans: readonly ChannelPlan[];
  value: ChannelPlan;
  onChange: (plan: ChannelPlan) => void;
}

/** Renders nothing when there is only one plan. */
export const PlanToggle = ({plans, value, onChange}: Props) =>
  plans.length > 1 ? (
    <SegmentedControl
      label="Channel plan"
      options={plans.map(plan => ({
        value: plan,
        label: CHANNEL_PLAN_DETAILS[plan].label,
      }))}
      value={value}
      onChange={onChange}
    />
  ) : null;
