import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {
  ButtonRow,
  Card,
  ConfirmDialog,
  DetailRow,
  PillButton,
  ScreenLayout,
  showToast,
  TextField,
} from '../../components';
import {enteredTargetChanged} from '../../core/recovery/recovery.slice';
import {
  type EnteredTarget,
  formatEnteredTarget,
  parseEnteredTarget,
} from '../../domain/recovery/enteredTarget';
import {usePhonePositionWatch} from '../../hooks/recovery/usePhonePositionWatch';
import {useAppDispatch, useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {getUserMessage, UserFacingError} from '../../utils/errors';
import {TargetSummary} from './TargetSummary';

const readTarget = (text: string): {target?: EnteredTarget; error?: string} => {
  try {
    return {target: parseEnteredTarget(text)};
  } catch (error) {
    return {error: getUserMessage(error, 'These coordinates cannot be read.')};
  }
};

export const EnterTargetScreen = ({
  navigation,
  route,
}: ScreenProps<'EnterTarget'>) => {
  const trackerSerial = route.params?.trackerSerial;
  const dispatch = useAppDispatch();
  const units = useUnits();
  const {clipboard} = useServices().adapters;
  const enteredTarget = useAppSelector(state => state.recovery.enteredTarget);
  const [outcome, setOutcome] = useState<'saved' | 'removed' | null>(null);
  usePhonePositionWatch({shouldPrompt: false});

  const form = useFormik({
    initialValues: {
      text: enteredTarget ? formatEnteredTarget(enteredTarget, units) : '',
    },
    validate: ({text}) => {
      const {error} = readTarget(text);
      return error === undefined ? {} : {text: error};
    },
    onSubmit: ({text}) => {
      dispatch(enteredTargetChanged(parseEnteredTarget(text)));
      setOutcome('saved');
    },
  });
  const {target} = readTarget(form.values.text);
  const leaveGuard = useLeaveGuard(form.dirty && outcome === null);
  // Runs after the render that lifts the leave guard.
  useEffect(() => {
    if (outcome === 'saved') {
      navigation.popTo('Pointer', {trackerSerial, target: 'entered'});
    } else if (outcome === 'removed') {
      navigation.goBack();
    }
  }, [outcome, navigation, trackerSerial]);

  const paste = useAsyncAction(async () => {
    const text = await clipboard.getText();
    if (text.trim() === '') {
      throw new UserFacingError(
        'There is nothing to paste. Copy the position first.',
      );
    }
    await form.setFieldTouched('text', true, false);
    // A whole shared message would overflow the field.
    const pastedTarget = readTarget(text).target;
    await form.setFieldValue(
      'text',
      pastedTarget ? formatEnteredTarget(pastedTarget, units) : text,
    );
  }, 'The clipboard could not be read.');
  const removeTarget = () => {
    dispatch(enteredTargetChanged(null));
    showToast('info', 'Target removed');
    setOutcome('removed');
  };

  return (
    <ScreenLayout
      title="Enter coordinates"
      subtitle="A target for the pointer and map">
      <Card>
        <TextField
          label="Latitude and longitude"
          value={form.values.text}
          onChangeText={form.handleChange('text')}
          error={form.touched.text ? form.errors.text : null}
          hint="Type them, or paste a shared position or map link."
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={() => form.handleSubmit()}
        />
        {target && <TargetSummary target={target} />}
        <ButtonRow>
          <PillButton
            label="Paste"
            icon="content-paste"
            variant="outline"
            onPress={paste.run}
          />
          <PillButton
            label="Point to it"
            icon="navigation"
            onPress={form.handleSubmit}
          />
        </ButtonRow>
        {enteredTarget && (
          <PillButton
            label="Remove target"
            icon="flag-off-outline"
            variant="text"
            onPress={removeTarget}
          />
        )}
      </Card>
      <Card title="Formats that work">
        <DetailRow label="Decimal" value="35.35371, -117.80043" />
        <DetailRow label="Minutes" value="N35 21.223 W117 48.026" />
        <DetailRow label="Seconds" value={`35°21'13"N 117°48'02"W`} />
      </Card>
      <ConfirmDialog
        {...leaveGuard}
        title="Discard these coordinates?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
      />
    </ScreenLayout>
  );
};
