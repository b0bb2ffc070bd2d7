import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {
  selectOfferedPlans,
  selectSuggestedChannel,
} from '../../core/radio/channelChoice.selectors';
import {selectOwnChannel} from '../../core/radio/radio.selectors';
import type {Device} from '../../domain/devices/device';
import {type ChannelPlan, parseChannel} from '../../domain/radio/channelPlans';
import {useAppSelector} from '../../hooks/storeHooks';

/** The plan and channel in the form. The channel follows the suggestion until the user sets one. */
export const useChannelChoice = (device: Device) => {
  const plans = useAppSelector(state => selectOfferedPlans(state, device));
  const ownPlan = useAppSelector(
    state => selectOwnChannel(state, device.id)?.plan,
  );
  const [pickedPlan, setPickedPlan] = useState<ChannelPlan | null>(null);
  const [typedText, setTypedText] = useState<string | null>(null);
  const plan =
    plans.find(offered => offered === (pickedPlan ?? ownPlan)) ?? 'original';
  const suggestion = useAppSelector(
    state => selectSuggestedChannel(state, device, plan),
    shallowEqual,
  );
  const text = typedText ?? String(suggestion?.channel ?? '');

  return {
    plans,
    plan,
    text,
    suggestion,
    /** Null while `text` is not a channel of `plan`. */
    channel: parseChannel(plan, text),
    setText: setTypedText,
    acceptSuggestion: () => setTypedText(null),
    setPlan: (nextPlan: ChannelPlan) => {
      setPickedPlan(nextPlan);
      setTypedText(null);
    },
  };
};

export type ChannelChoice = ReturnType<typeof useChannelChoice>;
