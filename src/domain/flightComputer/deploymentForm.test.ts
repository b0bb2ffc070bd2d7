import fc from 'fast-check';
import set from 'lodash/set';
import type {UnitSystem} from '../settings';
import {
  DEFAULT_DEPLOYMENT_CONFIG,
  type DeploymentConfig,
} from './deploymentConfig';
import {
  createDeploymentSchema,
  parseFormValues,
  toFormValues,
} from './deploymentForm';

const SEED = {seed: 20270110};

const editValues = (
  changes: Record<string, unknown>,
  units: UnitSystem = 'metric',
) =>
  Object.entries(changes).reduce(
    (values, [path, value]) => set(values, path, value),
    toFormValues(DEFAULT_DEPLOYMENT_CONFIG, units),
  );

const withThreshold = (thresholdM: number): DeploymentConfig => ({
  ...DEFAULT_DEPLOYMENT_CONFIG,
  channels: DEFAULT_DEPLOYMENT_CONFIG.channels.map(channel =>
    channel.trigger === 'descentAltitude' ? {...channel, thresholdM} : channel,
  ),
});

const parseFeet = (text: string): DeploymentConfig =>
  parseFormValues(
    editValues({'channels[1].threshold': text}, 'imperial'),
    DEFAULT_DEPLOYMENT_CONFIG,
    'imperial',
  );

describe('deployment form values', () => {
  it('converts 700 ft to 213.36 m', () => {
    expect(parseFeet('700')).toEqual(withThreshold(213.36));
  });

  it('reopens any whole number of feet as typed', () => {
    fc.assert(
      fc.property(fc.nat(98_425), feet => {
        const values = toFormValues(parseFeet(String(feet)), 'imperial');
        expect(values.channels[1]?.threshold).toBe(String(feet));
      }),
      SEED,
    );
  });

  it('keeps every stored value of an untouched form, in either unit system', () => {
    const thresholdCm = fc.oneof(fc.nat(3_000_000), fc.constant(3_000_000));
    fc.assert(
      fc.property(
        thresholdCm,
        fc.constantFrom<UnitSystem>('metric', 'imperial'),
        (centimeters, units) => {
          const config = withThreshold(centimeters / 100);
          const values = toFormValues(config, units);
          expect(createDeploymentSchema(units).isValidSync(values)).toBe(true);
          expect(parseFormValues(values, config, units)).toEqual(config);
        },
      ),
      SEED,
    );
  });

  it('keeps the stored abort limits while the abort is off', () => {
    const values = editValues({isAbortOnTiltEnabled: false, abortTilt: 'x'});
    expect(
      parseFormValues(values, DEFAULT_DEPLOYMENT_CONFIG, 'metric'),
    ).toEqual({
      ...DEFAULT_DEPLOYMENT_CONFIG,
      isAbortOnTiltEnabled: false,
    });
  });
});

describe('createDeploymentSchema', () => {
  it.each([
    ['abortTilt', '200', 'Enter 10 to 180°.'],
    ['abortTilt', '9.9', 'Enter 10 to 180°.'],
    ['abortWindow', '0.4', 'Enter 0.5 to 10 s.'],
    ['abortWindow', '10.1', 'Enter 0.5 to 10 s.'],
    ['channels[0].delay', '61', 'Enter 0 to 60 s.'],
    ['channels[0].delay', '', 'Enter a number.'],
    ['channels[0].delay', '-1', 'This cannot be negative.'],
    ['channels[0].delay', 'soon', 'Use digits only, like 2 or 1.5.'],
    ['channels[1].threshold', '30001', 'Enter 0 to 30,000 m.'],
    [
      'channels[1].threshold',
      '1,000',
      'Type it without a thousands separator, like 1000.',
    ],
  ])('reports %s = %j on that field', async (path, text, message) => {
    await expect(
      createDeploymentSchema('metric').validate(editValues({[path]: text})),
    ).rejects.toMatchObject({path, message});
  });

  it('ignores the fields that a trigger hides', () => {
    const values = editValues({
      'channels[0].threshold': 'x',
      'channels[2].delay': 'x',
    });
    expect(createDeploymentSchema('metric').isValidSync(values)).toBe(true);
  });
});
