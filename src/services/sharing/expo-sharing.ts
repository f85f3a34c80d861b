import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './sharing';

export function createExpoSharing(): Sharing {
  const directory = new Directory(Paths.cache, 'shared-files');
  // An Android app may read a file after the sheet closes, so files are deleted at the next launch.
  if (directory.exists) directory.delete();

  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareFile({ name, mimeType, content }) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
