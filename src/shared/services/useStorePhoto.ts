import { randomUUID } from 'expo-crypto';

import { useServices } from './services';
import { resizePhoto, STORED_PHOTO_SIZE } from '../utils/resizePhoto';

/** Returns a function that stores a small copy of the photo at `uri` and returns its file name. */
export function useStorePhoto(): (uri: string) => Promise<string> {
  const { files, photos } = useServices();
  return async (uri) => {
    const file = await files.openLocalFile(await resizePhoto(uri, STORED_PHOTO_SIZE));
    const fileName = `${randomUUID()}.jpg`;
    await photos.writePhoto(fileName, new Uint8Array(await file.arrayBuffer()));
    return fileName;
  };
}
