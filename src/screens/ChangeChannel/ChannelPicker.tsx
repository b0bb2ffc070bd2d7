import clamp from 'lodash/clamp';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  IconButton,
  PillButton,
  StatusPill,
  TextField,
} from '../../components';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
  formatRadioChannel,
} from '../../domain/radio/channelPlans';
import {SPACING} from '../../theme';
import {PlanToggle} from '../shared/radio/PlanToggle';
import type {ChannelChoice} from './useChannelChoice';

interface Props {
  choice: ChannelChoice;
  /** Warnings about the chosen channel. */
  children: ReactNode;
}

const PLAN_DESCRIPTIONS: Record<ChannelPlan, string> = {
  original: 'Works with both generations.',
  planB: 'Extra channels. New devices only.',
  hop240: 'Frequency hopping. New devices only.',
};

export const ChannelPicker = ({choice, children}: Props) => {
  const {plans, plan, channel, suggestion} = choice;
  const {channelCount} = CHANNEL_PLAN_DETAILS[plan];
  const isSuggested =
    channel !== null && channel.channel === suggestion?.channel;
  const stepChannel = (step: number) =>
    choice.setText(
      String(clamp((channel?.channel ?? 0) + step, 1, channelCount)),
    );

  return (
    <>
      <PlanToggle plans={plans} value={plan} onChange={choice.setPlan} />
      <AppText variant="caption" color="textSecondary" align="center">
        {plans.length === 1
          ? 'Original devices have only the Original plan.'
          : PLAN_DESCRIPTIONS[plan]}
      </AppText>
      <View style={styles.stepper}>
        <View style={styles.field}>
          <TextField
            label={`Channel, 1 to ${channelCount}`}
            value={choice.text}
            onChangeText={choice.setText}
            keyboardType="number-pad"
            maxLength={3}
            selectTextOnFocus
          />
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="minus"
            label="Previous channel"
            onPress={() => stepChannel(-1)}
          />
          <IconButton
            icon="plus"
            label="Next channel"
            onPress={() => stepChannel(1)}
          />
        </View>
      </View>
      {channel === null && (
        <AppText variant="caption" color="danger" role="alert">
          Enter a channel from 1 to {channelCount}.
        </AppText>
      )}
      {isSuggested && (
        <StatusPill
          plain
          tone="info"
          icon="auto-fix"
          label="Suggested channel"
        />
      )}
      {children}
      {suggestion !== null && !isSuggested && (
        <PillButton
          variant="outline"
          icon="auto-fix"
          label={`Use suggested ${formatRadioChannel(suggestion)}`}
          onPress={choice.acceptSuggestion}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  field: {flex: 1},
  buttons: {flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.xs},
});
