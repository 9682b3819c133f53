import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/shared/services/files';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directories that this app and its Expo modules write user content to. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const deviceFileExchange: FileExchange = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ name, mimeType, bytes }) {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  openLocalFile: async (uri) => new File(uri),
  clearTemporaryFiles: async () => TEMPORARY_DIRECTORY_NAMES.forEach(deleteCacheDirectory),
};
