import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import type {FirmwareAssets} from '../PlatformAdapters';

export const firmwareAssets: FirmwareAssets = {
  readImage: async fileName => {
    const assetPath = `firmware/${fileName}`;
    return toByteArray(
      Platform.OS === 'android'
        ? await RNFS.readFileAssets(assetPath, 'base64')
        : await RNFS.readFile(`${RNFS.MainBundlePath}/${assetPath}`, 'base64'),
    );
  },
};
