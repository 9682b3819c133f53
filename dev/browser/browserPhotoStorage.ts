import type { PhotoStorage } from '@/shared/services/files';

/** Keeps photos in the Cache API, with an object URL for each. */
export async function createBrowserPhotoStorage(): Promise<PhotoStorage> {
  const cache = await caches.open('photos');
  const objectUrls = new Map<string, string>();

  const readBlob = async (fileName: string) => {
    const response = await cache.match(`/${fileName}`);
    if (!response) throw new Error(`photo ${fileName} does not exist`);
    return response.blob();
  };
  const createObjectUrl = async (fileName: string) => {
    objectUrls.set(fileName, URL.createObjectURL(await readBlob(fileName)));
  };

  for (const request of await cache.keys())
    await createObjectUrl(new URL(request.url).pathname.slice(1));

  return {
    async writePhoto(fileName, bytes) {
      await cache.put(`/${fileName}`, new Response(new Blob([bytes], { type: 'image/jpeg' })));
      await createObjectUrl(fileName);
    },
    readPhoto: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
    async deletePhoto(fileName) {
      await cache.delete(`/${fileName}`);
      objectUrls.delete(fileName);
    },
    listPhotos: async () => [...objectUrls.keys()],
    getPhotoUri: (fileName) => objectUrls.get(fileName) ?? '',
  };
}
