import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/shared/services/files';

/** The cache directories that this app and its Expo modules write user content to. */
const TEMPORARY_DIRECTORY_NAMES = [
  'exports',
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

export const deviceFileExchange: FileExchange = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, 'exports', name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  openLocalFile: async (uri) => new File(uri),
  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
