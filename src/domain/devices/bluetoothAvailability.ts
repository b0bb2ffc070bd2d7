/** Reasons for which the app cannot use Bluetooth. */
export type BluetoothProblem = 'off' | 'denied' | 'unsupported' | 'locationOff';

/** `unknown` holds until the permission is granted and the adapter has reported. */
export type BluetoothAvailability = 'unknown' | 'on' | BluetoothProblem;
