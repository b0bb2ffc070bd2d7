import type {AckStatus} from '../../protocol/messages';
import {UserFacingError} from '../../utils/errors';

export type NackStatus = Exclude<AckStatus, 'ok'>;

const NACK_MESSAGES: Record<NackStatus, string> = {
  unsupported: 'The device does not support this.',
  invalidValue: 'The device refused one of the values.',
  armed: 'The device refused because a channel is armed.',
  busy: 'The device is busy. Try again in a moment.',
  wrongSerial: 'The device refused a command meant for another device.',
  notFound: 'The device no longer holds this flight.',
  lowBattery: 'The device refused because its battery is low.',
  wrongImage: 'The device refused this firmware: it is for other hardware.',
  verificationFailed: 'The device could not verify the firmware.',
  recoveryMode: 'The device is in recovery mode. Finish its firmware update.',
};

export class CommandRefusedError extends UserFacingError {
  constructor(readonly status: NackStatus) {
    super(NACK_MESSAGES[status]);
  }
}

export class CommandTimeoutError extends UserFacingError {
  constructor() {
    super('The device did not answer. Move closer and try again.');
  }
}

export class CommandInterruptedError extends UserFacingError {
  constructor() {
    super('Interrupted by Disarm.');
  }
}

export class DisconnectedError extends UserFacingError {
  constructor() {
    super('The device is not connected.');
  }
}
