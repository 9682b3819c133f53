import type { PhotoStorage } from '@/shared/services/files';

export function createMemoryPhotoStorage(): PhotoStorage {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    async writePhoto(fileName, bytes) {
      photos.set(fileName, bytes);
    },
    async readPhoto(fileName) {
      const bytes = photos.get(fileName);
      if (!bytes) throw new Error(`photo ${fileName} does not exist`);
      return bytes;
    },
    async deletePhoto(fileName) {
      photos.delete(fileName);
    },
    listPhotos: async () => [...photos.keys()],
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
  };
}
