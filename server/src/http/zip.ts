import { setImmediate } from 'node:timers/promises';
import { constants, crc32, deflateRawSync, inflateRawSync } from 'node:zlib';

// fflate writes no ZIP64, so it stops at 65,535 files or 4 GB, and a company can have more.
// archiver does, but writes the whole directory in one go while sales wait, and is slower.
// The records and their fields are those of PKWARE's APPNOTE.TXT, section 4.3.

export interface ZipFile {
  name: string;
  /** Under 4 GB in all. */
  parts: Iterable<Buffer>;
}

interface Entry {
  name: string;
  offset: number;
  checksum: number;
  size: number;
  packedSize: number;
}

const ZIP64_VERSION = 45;
const SIZES_FOLLOW_DATA = 0x8;
const UTF8_NAME = 0x800;
const DEFLATED = 8;
const MAX_16 = 0xffff;
const MAX_32 = 0xffffffff;

// Each part is deflated alone and left open, so that the parts join into one stream.
const PACKING = { level: constants.Z_BEST_SPEED, finishFlush: constants.Z_SYNC_FLUSH };
const LAST_BLOCK = deflateRawSync('');
// The directory waits in deflated batches, since a company's export has a file for each e-invoice.
const HEADERS_A_BATCH = 1000;

/** Sales are served between the pieces. */
export async function* writeZip(files: AsyncIterable<ZipFile>, at: Date): AsyncGenerator<Buffer> {
  for await (const bytes of piecesOf(files, at)) {
    if (bytes.length > 0) yield bytes;
    await setImmediate();
  }
}

/** Yields as often as the files do, and keeps nothing of them but the directory. */
async function* piecesOf(files: AsyncIterable<ZipFile>, at: Date): AsyncGenerator<Buffer> {
  const batches: Buffer[] = [];
  const headers: Buffer[] = [];
  let written = 0;
  function counted(bytes: Buffer): Buffer {
    written += bytes.length;
    return bytes;
  }

  for await (const { name, parts } of files) {
    const entry = { name, offset: written, checksum: 0, size: 0, packedSize: 0 };
    yield counted(localHeader(entry, at));
    for (const part of parts) {
      const packed = part.length > 0 ? deflateRawSync(part, PACKING) : part;
      // zlib starts the checksum over when it is given nothing.
      if (part.length > 0) entry.checksum = crc32(part, entry.checksum);
      entry.size += part.length;
      entry.packedSize += packed.length;
      yield counted(packed);
    }
    entry.packedSize += LAST_BLOCK.length;
    yield counted(Buffer.concat([LAST_BLOCK, u32(0x08074b50), ...sizesOf(entry)]));
    headers.push(directoryHeader(entry, at));
    if (headers.length === HEADERS_A_BATCH) {
      batches.push(deflateRawSync(Buffer.concat(headers.splice(0)), { level: PACKING.level }));
    }
  }

  const directoryStart = written;
  for (const batch of batches) yield counted(inflateRawSync(batch));
  yield counted(Buffer.concat(headers));
  const count = batches.length * HEADERS_A_BATCH + headers.length;
  yield endOfDirectory(count, directoryStart, written - directoryStart);
}

function localHeader(entry: Entry, at: Date): Buffer {
  const noExtra = u16(0);
  return Buffer.concat([u32(0x04034b50), ...describe(entry, at), noExtra, Buffer.from(entry.name)]);
}

function directoryHeader(entry: Entry, at: Date): Buffer {
  const { name, offset } = entry;
  const longOffset = Buffer.concat(offset < MAX_32 ? [] : [u16(1), u16(8), u64(offset)]);
  const noCommentOrAttributes = Buffer.alloc(10);
  return Buffer.concat([
    u32(0x02014b50),
    u16(ZIP64_VERSION),
    ...describe(entry, at),
    u16(longOffset.length),
    noCommentOrAttributes,
    u32(Math.min(offset, MAX_32)),
    Buffer.from(name),
    longOffset,
  ]);
}

function describe(entry: Entry, at: Date): Buffer[] {
  const time = (at.getUTCHours() << 11) | (at.getUTCMinutes() << 5);
  const date =
    ((at.getUTCFullYear() - 1980) << 9) | ((at.getUTCMonth() + 1) << 5) | at.getUTCDate();
  const fields = [ZIP64_VERSION, SIZES_FOLLOW_DATA | UTF8_NAME, DEFLATED, time, date];
  return [...fields.map(u16), ...sizesOf(entry), u16(Buffer.byteLength(entry.name))];
}

function sizesOf({ checksum, packedSize, size }: Entry): Buffer[] {
  return [checksum, packedSize, size].map(u32);
}

function endOfDirectory(count: number, start: number, size: number): Buffer {
  const shortCount = Math.min(count, MAX_16);
  const end = [
    u32(0x06054b50),
    ...[0, 0, shortCount, shortCount].map(u16),
    ...[size, Math.min(start, MAX_32)].map(u32),
    u16(0),
  ];
  if (count < MAX_16 && start < MAX_32) return Buffer.concat(end);

  const longEnd = Buffer.concat([
    ...[ZIP64_VERSION, ZIP64_VERSION].map(u16),
    ...[0, count, count, size, start].map(u64),
  ]);
  const locator = [u32(0x07064b50), u32(0), u64(start + size), u32(1)];
  return Buffer.concat([u32(0x06064b50), u64(longEnd.length), longEnd, ...locator, ...end]);
}

const u16 = (value: number): Buffer => u64(value).subarray(0, 2);
const u32 = (value: number): Buffer => u64(value).subarray(0, 4);

function u64(value: number): Buffer {
  const bytes = Buffer.allocUnsafe(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes;
}
