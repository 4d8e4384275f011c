import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../app/src/device/Files';

export const browserFiles: Files = {
  async pick(mediaTypes) {
    const file = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      mediaType: file.type,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async share({ name, mediaType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
    link.download = name;
    link.click();
  },
};
