import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
  SystemSettingsPage,
} from '../../src/platform/PlatformAdapters';

export class FakePermissions implements PermissionProvider {
  /** A request grants an undetermined permission, and leaves a denied one denied. */
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    bluetooth: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  readonly openedSettingsPages: SystemSettingsPage[] = [];

  checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses[name]);
  }

  requestPermission(name: PermissionName): Promise<'granted' | 'denied'> {
    const status = this.statuses[name] === 'denied' ? 'denied' : 'granted';
    this.statuses[name] = status;
    return Promise.resolve(status);
  }

  openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
    return Promise.resolve();
  }
}
