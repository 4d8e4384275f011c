import { inspectXml } from './inspectXml';
import { readXmlFiles } from './readXmlFiles';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run zatca:verify -- DIR');

const files = readXmlFiles(folder, '.xml');
const failed = files
  .map(({ fileName, contents }) => ({ fileName, faults: inspectXml(contents).faults }))
  .filter(({ faults }) => faults.length > 0);

for (const { fileName, faults } of failed) console.log(`${fileName}: ${faults.join(', ')}`);
console.log(
  `Hash, stamp and QR reproduced for ${files.length - failed.length} of ${files.length}.`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
