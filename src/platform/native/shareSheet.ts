import Share from 'react-native-share';
import type {ShareSheet} from '../PlatformAdapters';
import {toAbsolutePath} from './filePaths';

export const shareSheet: ShareSheet = {
  shareFile: async (path, mimeType) => {
    const encodedPath = toAbsolutePath(path)
      .split('/')
      .map(encodeURIComponent)
      .join('/');
    await Share.open({
      url: `file://${encodedPath}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  shareText: async text => {
    await Share.open({message: text, failOnCancel: false});
  },
};
