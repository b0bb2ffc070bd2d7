import {LAUNCH_SITE} from '../../dev/simulator/launchSite';
import {
  selectLocationStatus,
  selectOrigin,
} from '../../src/core/recovery/origin.selectors';
import {settingsChanged} from '../../src/core/settings.slice';
import type {PermissionStatus} from '../../src/platform/PlatformAdapters';
import {createTestHarness} from '../support/createTestHarness';

const launchWithPermission = async (status: PermissionStatus) => {
  const harness = createTestHarness();
  harness.phone.permissions.statuses.location = status;
  harness.phone.setPosition(LAUNCH_SITE);
  await harness.launchApp();
  harness.services.store.dispatch(settingsChanged({voiceOn: false}));
  const {phone, services} = harness;
  return {harness, phone, locator: services.recovery.phoneLocator};
};

describe('PhoneLocator', () => {
  it('shares one watch and stops it after the last release', async () => {
    const {phone, locator} = await launchWithPermission('granted');
    const releaseFirst = locator.retainPosition();
    const releaseSecond = locator.retainPosition();

    releaseFirst();
    releaseFirst();
    expect(phone.position.watcherCount).toBe(1);
    releaseSecond();
    expect(phone.position.watcherCount).toBe(0);
  });

  it('pauses the watch of a screen in the background', async () => {
    const {phone, locator} = await launchWithPermission('granted');
    locator.retainPosition();
    phone.isForeground.setValue(false);
    expect(phone.position.watcherCount).toBe(0);
  });

  it('keeps the watch of a background retention', async () => {
    const {phone, locator} = await launchWithPermission('granted');
    locator.setBackgroundRetention({}, true);
    phone.isForeground.setValue(false);
    expect(phone.position.watcherCount).toBe(1);
  });

  it('stops the watch when the services stop', async () => {
    const {harness, phone, locator} = await launchWithPermission('granted');
    locator.setBackgroundRetention({}, true);
    harness.killApp();
    expect(phone.position.watcherCount).toBe(0);
  });

  it('starts a retained watch only once the prompt is accepted', async () => {
    const {harness, locator} = await launchWithPermission('undetermined');
    locator.retainPosition();
    expect(selectLocationStatus(harness.getState())).toBe('notAsked');

    await locator.requestPermissionOnce();
    expect(selectLocationStatus(harness.getState())).toBe('located');
  });

  it('notices a permission granted in the system settings', async () => {
    const {harness, phone, locator} = await launchWithPermission('denied');
    locator.retainPosition();
    phone.isForeground.setValue(false);
    phone.permissions.statuses.location = 'granted';
    phone.isForeground.setValue(true);
    await harness.advanceTime(0);
    expect(selectOrigin(harness.getState())?.kind).toBe('phone');
  });

  it('keeps a denial that Android later reports as undetermined', async () => {
    const {harness, phone} = await launchWithPermission('denied');
    phone.isForeground.setValue(false);
    phone.permissions.statuses.location = 'undetermined';
    phone.isForeground.setValue(true);
    await harness.advanceTime(0);
    expect(selectLocationStatus(harness.getState())).toBe('denied');
  });

  it('stops using a position that is no longer updated', async () => {
    const {harness, phone, locator} = await launchWithPermission('granted');
    locator.retainPosition();
    phone.position.setValue(null);
    await harness.advanceTime(16_000);
    expect(selectOrigin(harness.getState())).toBeNull();
  });
});
