import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {encodeFirmwareImage} from '../../src/formats/firmware/firmwareImage';
import {
  BUNDLED_IMAGES,
  generateFirmwareImage,
} from '../simulator/transfers/standInFirmware';

const OUTPUT_DIRECTORY = path.join('assets', 'firmware');

// With an input directory, each of its raw binaries is wrapped. Without one, stand-ins are generated.
const [inputDirectory] = process.argv.slice(2);

// Every input is read before the first write, so that a missing one changes nothing.
const images = BUNDLED_IMAGES.map(({fileName, ...description}) => ({
  outputPath: path.join(OUTPUT_DIRECTORY, fileName),
  build: description.build,
  bytes:
    inputDirectory === undefined
      ? generateFirmwareImage(description)
      : encodeFirmwareImage(
          description,
          readFileSync(path.join(inputDirectory, fileName)),
        ),
}));

for (const {outputPath, build, bytes} of images) {
  writeFileSync(outputPath, bytes);
  console.log(`${outputPath}: build ${build}, ${bytes.length} bytes`);
}
