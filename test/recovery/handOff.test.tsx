import {act, fireEvent, screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {setUpOnPad, walkTo} from '../../dev/scenarios/recoverySetUp';
import {LAUNCH_PAD, LAUNCH_SITE} from '../../dev/simulator/launchSite';
import {getDistanceM} from '../../src/domain/geo';
import {parseCoordinates} from '../../src/domain/recovery/parseCoordinates';
import {getMapProps} from '../support/FakeMapView';
import {openScreen, pressControl} from '../support/renderApp';
import {renderScreenAfter} from './renderScreenAfter';

const renderEnterTarget = () =>
  renderScreenAfter(
    ({phone}: AppHarness) => phone.setPosition(LAUNCH_SITE),
    'EnterTarget',
  );

const submitCoordinates = async (text: string) => {
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), text);
  await pressControl('Point to it');
};

describe('sharing a position', () => {
  it('shares the text with the age of the fix', async () => {
    const {harness} = await renderScreenAfter(async setUpHarness => {
      (await setUpOnPad(setUpHarness)).tracker.stopPackets();
      await setUpHarness.advanceTime(125_000);
    }, 'SharePosition');
    await pressControl('Share');
    expect(harness.phone.sharedTexts).toEqual([
      expect.stringContaining('Last fix 2 min ago'),
    ]);
  });

  it('encodes the position in the QR code', async () => {
    await renderScreenAfter(setUpOnPad, 'SharePosition');
    const {value} = screen.UNSAFE_getByType(QRCode).props;
    expect(value).toMatch(/^geo:/);
    expect(getDistanceM(parseCoordinates(value), LAUNCH_PAD)).toBeLessThan(10);
  });

  it('accepts its own copied text as a target', async () => {
    const {harness} = await renderScreenAfter(setUpOnPad, 'SharePosition');
    await pressControl('Copy');
    await openScreen('EnterTarget');
    await pressControl('Paste');
    await pressControl('Point to it');
    expect(screen.getByText('From you to the coordinates')).toBeOnTheScreen();
    expect(
      getDistanceM(harness.getState().recovery.enteredTarget, LAUNCH_PAD),
    ).toBeLessThan(10);
  });
});

describe('a pasted prediction', () => {
  const pastePrediction = async () => {
    await renderEnterTarget();
    await submitCoordinates(
      'Nose cone: predicted landing\n35.35600, -117.80800\nSearch within 135 m',
    );
  };

  it('keeps its search radius on the pointer', async () => {
    await pastePrediction();
    expect(screen.getByLabelText('Search radius, 135 m')).toBeOnTheScreen();
  });

  it('is drawn as a prediction on the map', async () => {
    await pastePrediction();
    await pressControl('Map');
    expect(getMapProps().markers).toContainEqual(
      expect.objectContaining({kind: 'prediction', radiusM: 135}),
    );
  });
});

describe('entering a target', () => {
  it('points to typed coordinates without any device', async () => {
    await renderEnterTarget();
    await submitCoordinates(`35°21'21.6"N 117°48'28.8"W`);
    expect(screen.getByText('1.00 km')).toBeOnTheScreen();
  });

  it('warns of live charges on the approach', async () => {
    const {harness} = await renderEnterTarget();
    await submitCoordinates('35.356, -117.808');
    expect(screen.queryByText('Charges may still be live')).toBeNull();
    act(() => walkTo(harness, {lat: 35.356, lon: -117.808}, 60));
    await harness.advanceTime(1000);
    expect(screen.getByText('Charges may still be live')).toBeOnTheScreen();
  });

  it('keeps the target selected after a look at the map', async () => {
    await renderScreenAfter(setUpOnPad, 'EnterTarget');
    await submitCoordinates('35.356, -117.808');
    await pressControl('Map');
    expect(screen.getByLabelText('Map marker: Target')).toBeOnTheScreen();
    await pressControl('Pointer');
    expect(screen.getByRole('radio', {name: 'Coordinates'})).toBeChecked();
  });

  it('shows the error beside the field and saves nothing', async () => {
    const {harness} = await renderEnterTarget();
    await submitCoordinates('-117.8, 35.3');
    expect(screen.getByText(/^Latitude must be between/)).toBeOnTheScreen();
    expect(harness.getState().recovery.enteredTarget).toBeNull();
  });

  it('keeps the target after an app kill', async () => {
    const {harness} = await renderEnterTarget();
    await submitCoordinates('35.356, -117.808');
    screen.unmount();
    await harness.launchApp();
    expect(harness.getState().recovery.enteredTarget).toEqual({
      lat: 35.356,
      lon: -117.808,
    });
  });

  it('removes the target and its home card', async () => {
    await renderEnterTarget();
    await submitCoordinates('35.356, -117.808');
    await pressControl('Edit target');
    await pressControl('Remove target');
    await pressControl('Back');
    expect(screen.queryByText('Find it')).toBeNull();
  });
});
