import { buffer } from 'node:stream/consumers';
import { requireUnsandboxed } from '@mizan/tests/unsandboxed';
import { unzipSync } from 'fflate';

// Inside Jest's sandbox, the zip of 65,540 files takes seconds longer.
const { writeZip } = requireUnsandboxed('./server/src/http/zip');

const zipOf = (files) => buffer(writeZip(files, new Date('2027-03-10T09:00:00Z')));

test('a file is its parts joined, under their checksum', async () => {
  const zip = await zipOf([
    { name: 'digits', parts: ['1234', '', '56789'].map((part) => Buffer.from(part)) },
  ]);

  expect(Buffer.from(unzipSync(zip).digits).toString()).toBe('123456789');
  // CRC-32's published check value for these digits.
  expect(zip.readUInt32LE(zip.indexOf('PK\x01\x02') + 16)).toBe(0xcbf43926);
});

test('a zip holds more than 65,535 files', async () => {
  const files = Array.from({ length: 65_540 }, (_, index) => ({ name: `${index}`, parts: [] }));

  const last = unzipSync(await zipOf(files), { filter: ({ name }) => name === '65539' });

  expect(Object.keys(last)).toEqual(['65539']);
});
