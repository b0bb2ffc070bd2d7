import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {BUNDLED_IMAGES} from '../../../dev/simulator/transfers/standInFirmware';
import {DEVICE_KINDS, GENERATIONS} from '../../domain/devices/device';
import {encodeFirmwareImage, readFirmwareDescription} from './firmwareImage';

const SEED = {seed: 8};
const descriptions = fc.record({
  kind: fc.constantFrom(...DEVICE_KINDS),
  generation: fc.constantFrom(...GENERATIONS),
  build: fc.nat(),
});
const bodies = fc.uint8Array({maxLength: 200});
const images = fc
  .tuple(descriptions, bodies)
  .map(([description, body]) => encodeFirmwareImage(description, body));

describe('firmware container', () => {
  it('has the documented layout', () => {
    const image = encodeFirmwareImage(
      {kind: 'tracker', generation: 'new', build: 131},
      Uint8Array.of(0xaa, 0xbb),
    );

    expect(Buffer.from(image).toString('hex')).toBe(
      '44524657' + '010101' + '83000000' + '02000000' + '17f783cd' + 'aabb',
    );
  });

  it('reads back the description that it was encoded with', () => {
    fc.assert(
      fc.property(descriptions, bodies, (description, body) => {
        const image = encodeFirmwareImage(description, body);
        expect(readFirmwareDescription(image)).toEqual({...description});
      }),
      SEED,
    );
  });

  it('rejects an image with any one byte changed', () => {
    fc.assert(
      fc.property(
        images,
        fc.nat(),
        fc.integer({min: 1, max: 255}),
        (image, index, mask) => {
          image[index % image.length] ^= mask;
          expect(readFirmwareDescription(image)).toBeNull();
        },
      ),
      SEED,
    );
  });

  it('rejects a truncated image', () => {
    fc.assert(
      fc.property(images, fc.nat(), (image, length) => {
        const prefix = image.subarray(0, length % image.length);
        expect(readFirmwareDescription(prefix)).toBeNull();
      }),
      SEED,
    );
  });

  it('rejects arbitrary bytes without throwing', () => {
    fc.assert(
      fc.property(bodies, bytes => {
        expect(readFirmwareDescription(bytes)).toBeNull();
      }),
      SEED,
    );
  });

  it.each(BUNDLED_IMAGES)(
    'finds build $build in the bundled $fileName',
    ({fileName, ...description}) => {
      const image = readFileSync(`assets/firmware/${fileName}`);

      expect(readFirmwareDescription(image)).toEqual(description);
    },
  );
});
