import { nameByContent, type FileStore } from '../server/src/fileStore';

/** For a server whose database is in memory too. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    async put(bytes) {
      const name = nameByContent(bytes);
      files.set(name, bytes);
      return name;
    },
    async read(name) {
      const bytes = files.get(name);
      if (!bytes) throw new Error(`No file is stored as ${name}`);
      return bytes;
    },
  };
}
