import fc from 'fast-check';
import {parseNumberInput} from './parseNumberInput';

const SEED = {seed: 20270110};

describe('parseNumberInput', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 2 ', 2],
    [',5', 0.5],
    ['3.', 3],
    ['1.125', 1.125],
  ])('reads %j as the delay %d', (text, value) =>
    expect(parseNumberInput(text, false).value).toBe(value),
  );

  it.each(['1,000', '1.000', '12,500', '1 000', '1,000.5'])(
    'refuses the altitude %j as ambiguous',
    text => {
      expect(parseNumberInput(text, true).problem).toBe('ambiguous');
    },
  );

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-1', 'negative'],
    ['−0,5', 'negative'],
    ['abc', 'invalid'],
    ['1e3', 'invalid'],
    ['0x10', 'invalid'],
    ['1.2.3', 'invalid'],
    ['Infinity', 'invalid'],
    ['.', 'invalid'],
    ['200 m', 'invalid'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseNumberInput(text, true).problem).toBe(problem);
  });

  it('reads every value with two decimals, with either separator', () => {
    fc.assert(
      fc.property(
        fc.nat(3_000_000),
        fc.constantFrom('.', ','),
        (hundredths, separator) => {
          const text = (hundredths / 100).toFixed(2).replace('.', separator);
          expect(parseNumberInput(text, true).value).toBe(hundredths / 100);
        },
      ),
      SEED,
    );
  });

  it('returns a finite, non-negative value or a problem for any text', () => {
    const text = fc.string({unit: fc.constantFrom(...'0123456789.,- e+x')});
    fc.assert(
      fc.property(
        fc.oneof(text, fc.string()),
        fc.boolean(),
        (input, canReachThousands) => {
          const {value, problem} = parseNumberInput(input, canReachThousands);
          expect(
            problem !== null || (Number.isFinite(value) && value >= 0),
          ).toBe(true);
        },
      ),
      {...SEED, numRuns: 2000},
    );
  });
});
