import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { Unzip, UnzipInflate, unzipSync, type Unzipped } from 'fflate';
import { SaxesParser } from 'saxes';

export type Attributes = Record<string, string | undefined>;

interface XmlVisitor {
  open?(tag: string, attributes: Attributes): void;
  /** `text` is what stands directly before the closing tag. */
  close?(tag: string, text: string): void;
  isDone?(): boolean;
}

/** Walks one XML part of a workbook without building its tree. A missing part is an empty one. */
export type WalkPart = (path: string, visitor: XmlVisitor) => void;

const CHUNK_BYTES = 8192;

export function openArchive(bytes: Uint8Array): WalkPart {
  requireModestDeclaredSize(bytes);
  requireModestRealSize(bytes);
  // The last part is kept, since a sheet is walked twice: for its header, then for its rows.
  let unpacked: Unzipped = {};
  return (path, visitor) => {
    if (!unpacked[path]) unpacked = unzipSync(bytes, { filter: ({ name }) => name === path });
    const part = unpacked[path];
    if (part) walkXml(part, visitor);
  };
}

function requireModestDeclaredSize(bytes: Uint8Array): void {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  if (size > limits.importUnpackedBytes) throw new Refusal('fileTooLarge');
}

// An archive can understate its sizes, so it is unpacked once, a little at a time, and only counted.
function requireModestRealSize(bytes: Uint8Array): void {
  let size = 0;
  const archive = new Unzip((file) => {
    file.ondata = (error, data) => {
      if (!error) size += data.length;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (const chunk of chunksOf(bytes)) {
    archive.push(chunk);
    if (size > limits.importUnpackedBytes) throw new Refusal('fileTooLarge');
  }
}

function walkXml(part: Uint8Array, visitor: XmlVisitor): void {
  const parser = new SaxesParser<{ xmlns: false; position: false }>({
    xmlns: false,
    position: false,
  });
  let text = '';
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    visitor.open?.(withoutPrefix(name), attributes);
  });
  parser.on('closetag', ({ name }) => visitor.close?.(withoutPrefix(name), text));

  const decoder = new TextDecoder();
  for (const chunk of chunksOf(part)) {
    parser.write(decoder.decode(chunk, { stream: true }));
    if (visitor.isDone?.()) return;
  }
  parser.close();
}

function withoutPrefix(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1);
}

function* chunksOf(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}
