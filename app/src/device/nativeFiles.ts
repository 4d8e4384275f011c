import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, GrowingFile } from './Files';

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
      // The picker copies each file into the cache, and never deletes it.
      read: () => file.bytes().finally(() => file.delete()),
    };
  },

  async share({ name, mediaType, bytes }) {
    const file = begin(name, mediaType);
    file.append(bytes);
    await file.share();
  },

  begin,
};

function begin(name: string, mediaType: string): GrowingFile {
  // The name may hold a user's text, which must not become a path.
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  return {
    append: (bytes) => file.write(bytes, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: mediaType }),
  };
}
