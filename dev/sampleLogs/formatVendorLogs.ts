import {format} from 'date-fns/format';
import clamp from 'lodash/clamp';
import type {FlightEventName} from '../../src/domain/flights/flightEvent';
import type {Recording} from '../../src/domain/flights/recording';
import {
  mapQuantities,
  type Sample,
  STANDARD_GRAVITY_MPS2,
} from '../../src/domain/flights/samples';
import {METERS_PER_FOOT} from '../../src/domain/format/units';
import {LAUNCH_PAD} from '../simulator/launchSite';

type Row = Required<Sample>;
type Columns = [name: string, getCell: (row: Row) => string | number][];

const FIRED_FLAG_DELAY_MS = 1500;
/** A Blue Raven's low-rate log ends with 58 status flags that the import does not use. */
const STATUS_FLAG_COUNT = 58;
const DRIFT_DEG_PER_MS = 4e-8;
const DRIFT_DURATION_MS = 30_000;

const formatTable = (
  {samples}: Recording,
  columns: Columns,
  separator = ',',
): string => {
  const lines = Array.from(samples.timeMs, (timeMs, index) => {
    const row = {
      timeMs,
      ...mapQuantities(quantity => samples[quantity][index] ?? NaN),
    };
    return columns.map(([, getCell]) => getCell(row)).join(separator);
  });
  return [columns.map(([name]) => name).join(','), ...lines, ''].join('\n');
};

const createConstantColumns = (names: string[], cell: string): Columns =>
  names.map(name => [name, () => cell]);

const formatFeet = (meters: number): string =>
  (meters / METERS_PER_FOOT).toFixed(1);

const hasPassed = (
  {events}: Recording,
  name: FlightEventName,
  timeMs: number,
): boolean =>
  events.some(event => event.name === name && timeMs >= event.timeMs);

const getRowDate = ({startedAt}: Recording, {timeMs}: Row): Date =>
  new Date((startedAt ?? 0) + timeMs);

const createBlueRavenClockColumns = (
  recording: Recording,
  syncAtLiftoffMs: number,
): Columns => [
  ['Year', row => getRowDate(recording, row).getFullYear()],
  ['Month', row => getRowDate(recording, row).getMonth() + 1],
  ['Day', row => getRowDate(recording, row).getDate()],
  ['Time', row => format(getRowDate(recording, row), 'HH:mm:ss.SSS')],
  ['Flight_Time_(s)', ({timeMs}) => (timeMs / 1000).toFixed(3)],
  ['Sync', ({timeMs}) => (timeMs + 10_000 + syncAtLiftoffMs) % 250],
];

export const formatBlueRavenLowRate = (
  recording: Recording,
  syncAtLiftoffMs = 0,
): string => {
  const getFlag = (name: FlightEventName, delayMs: number) => (row: Row) =>
    Number(hasPassed(recording, name, row.timeMs - delayMs));
  return formatTable(recording, [
    ...createBlueRavenClockColumns(recording, syncAtLiftoffMs),
    ...createConstantColumns(['Temperature_(F)', 'Baro_Press_(atm)'], '0.9655'),
    [
      'Baro_Altitude_ASL_(feet)',
      row => formatFeet(row.altitudeM + LAUNCH_PAD.altitudeM),
    ],
    ['Baro_Altitude_AGL_(feet)', row => formatFeet(row.altitudeM)],
    ...createConstantColumns(
      ['Batt_Volts', 'Apo_Volts', 'Main_Volts', '3rd_Volts', '4th_Volts'],
      '4.05',
    ),
    ['Velocity_Up', row => formatFeet(row.verticalSpeedMps)],
    ...createConstantColumns(['Velocity_DR', 'Velocity_CR'], '0.0'),
    ['Inertial_Altitude', row => formatFeet(row.altitudeM)],
    ...createConstantColumns(
      ['Inertial_DR_Position', 'Inertial_CR_position'],
      '0',
    ),
    ['Tilt_Angle_(deg)', row => row.tiltDeg.toFixed(1)],
    ...createConstantColumns(['Future_Angle_(deg)', 'Roll_Angle_(deg)'], '0.0'),
    ...createConstantColumns(['Reserved_1', 'Reserved_2', 'Reserved_3'], '0'),
    ...createConstantColumns(
      ['Rocket', 'Apo', 'Main', '3rd', '4th'].map(name => `${name}_FER_Hex`),
      '8c9',
    ),
    ['Liftoff', row => Number(row.timeMs >= 0)],
    ...createConstantColumns(['Apogee', 'Press_Increasing'], '0'),
    ['Burnout_Coast', getFlag('burnout', 0)],
    ['Apo_fired', getFlag('channel1Fired', FIRED_FLAG_DELAY_MS)],
    ['Main_fired', getFlag('channel2Fired', FIRED_FLAG_DELAY_MS)],
    ...createConstantColumns(['3rd_fired', '4th_fired', 'Normal_Ascent'], '0'),
    ...createConstantColumns(
      Array<string>(STATUS_FLAG_COUNT).fill('Reserved'),
      '0',
    ),
  ]);
};

export type MountingAxis = `${'+' | '-'}${'X' | 'Y' | 'Z'}`;

/** `noseAxis` is the sensor axis that points to the nose. */
export const formatBlueRavenHighRate = (
  recording: Recording,
  noseAxis: MountingAxis = '+Z',
  syncAtLiftoffMs = 0,
): string => {
  const sign = noseAxis.startsWith('-') ? -1 : 1;
  const getAccelG = (axis: string, row: Row) =>
    noseAxis.endsWith(axis)
      ? sign * row.accelAxialG
      : row.accelLateralG * Math.SQRT1_2 * Math.sign(Math.sin(row.timeMs));
  return formatTable(recording, [
    ...createBlueRavenClockColumns(recording, syncAtLiftoffMs),
    ...['X', 'Y', 'Z'].map((axis): Columns[number] => [
      `Gyro_${axis}`,
      row => row.tiltDeg.toFixed(1),
    ]),
    ...['X', 'Y', 'Z'].map((axis): Columns[number] => [
      `Accel_${axis}`,
      row => getAccelG(axis, row).toFixed(2),
    ]),
    ...createConstantColumns(
      ['Quat_1', 'Quat_2', 'Quat_3', 'Quat_4'],
      '0.50000',
    ),
    ...createConstantColumns(['Aux_Volts', 'Current'], '0.032'),
  ]);
};

const getAltusState = (recording: Recording, {timeMs}: Row): string => {
  const states: [FlightEventName, string][] = [
    ['channel2Fired', 'main'],
    ['channel1Fired', 'drogue'],
    ['burnout', 'coast'],
  ];
  const state = states.find(([name]) => hasPassed(recording, name, timeMs));
  return state?.[1] ?? (timeMs < 0 ? 'pad' : 'boost');
};

const getLatitude = (timeMs: number): string =>
  (
    LAUNCH_PAD.lat +
    clamp(timeMs, 0, DRIFT_DURATION_MS) * DRIFT_DEG_PER_MS
  ).toFixed(7);

const createAltusGpsColumns = (recording: Recording): Columns => [
  ['locked', () => 1],
  ['nsat', () => 9],
  ['latitude', row => getLatitude(row.timeMs)],
  ['longitude', () => LAUNCH_PAD.lon.toFixed(7)],
  ['altitude', row => (row.altitudeM + LAUNCH_PAD.altitudeM).toFixed(1)],
  ['year', row => getRowDate(recording, row).getUTCFullYear()],
  ['month', row => getRowDate(recording, row).getUTCMonth() + 1],
  ['day', row => getRowDate(recording, row).getUTCDate()],
  ['hour', row => getRowDate(recording, row).getUTCHours()],
  ['minute', row => getRowDate(recording, row).getUTCMinutes()],
  ['second', row => getRowDate(recording, row).getUTCSeconds()],
];

export const formatAltusMetrum = (
  recording: Recording,
  {hasGps = true, timeOffsetS = 0} = {},
): string =>
  formatTable(
    recording,
    [
      ['#version', () => 6],
      ['serial', () => 4321],
      ['flight', () => 2],
      ['time', row => (row.timeMs / 1000 + timeOffsetS).toFixed(2)],
      ['state_name', row => getAltusState(recording, row)],
      [
        'acceleration',
        row => ((row.accelAxialG - 1) * STANDARD_GRAVITY_MPS2).toFixed(2),
      ],
      ['altitude', row => (row.altitudeM + 1300).toFixed(2)],
      ['height', row => row.altitudeM.toFixed(2)],
      ['speed', row => row.verticalSpeedMps.toFixed(2)],
      ...(hasGps ? createAltusGpsColumns(recording) : []),
    ],
    ', ',
  );

export const formatFeatherweightTracker = (recording: Recording): string =>
  formatTable(recording, [
    ['UTCTIME', row => getRowDate(recording, row).toISOString()],
    ['UNIXTIME', () => 0],
    ['ALT', row => formatFeet(row.altitudeM + LAUNCH_PAD.altitudeM)],
    ['LAT', row => getLatitude(row.timeMs)],
    ['LON', () => LAUNCH_PAD.lon.toFixed(7)],
    ['#SATS', () => 12],
    ['FIX', () => 3],
    ['HORZV', () => 0],
    ['VERTV', row => formatFeet(row.verticalSpeedMps)],
    ['BATT', () => 4.05],
  ]);
