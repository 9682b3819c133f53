import type { FileExchange } from '@/shared/services/files';
import { getDocumentAsync } from 'expo-document-picker';

const objectUrls: string[] = [];

export const browserFileExchange: FileExchange = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    objectUrls.push(link.href);
    link.click();
  },
  openLocalFile: async (uri) => (await fetch(uri)).blob(),
  clearTemporaryFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
