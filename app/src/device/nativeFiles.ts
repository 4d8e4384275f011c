import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './Files';

export const nativeFiles: Files = {
  async pick(mediaTypes) {
    const { assets } = await getDocumentAsync({ type: mediaTypes });
    const picked = assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return {
      name: picked.name,
      mediaType: picked.mimeType ?? file.type,
      size: file.size,
      read: () => file.bytes(),
    };
  },

  async share({ name, mediaType, bytes }) {
    // The name may hold a user's text, which must not become a path.
    const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
};
