import { getDocumentAsync } from 'expo-document-picker';
import type { Bytes, Files } from '../../app/src/device/Files';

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

  share: ({ name, mediaType, bytes }) => download(name, mediaType, [bytes]),

  begin(name, mediaType) {
    const parts: Bytes[] = [];
    return { append: (bytes) => parts.push(bytes), share: () => download(name, mediaType, parts) };
  },
};

async function download(name: string, mediaType: string, parts: Bytes[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mediaType }));
  link.download = name;
  link.click();
}
