import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { memoryPages, validateXML } from 'xmllint-wasm';
import { readXmlFiles, type XmlFile } from './readXmlFiles';

/** Answers with a line for each error or warning in a folder of documents. */
type Check = (folder: string) => Promise<string[]>;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { schemas: { type: 'string' }, rules: { type: 'string' }, saxon: { type: 'string' } },
});
const scratch = mkdtempSync(path.join(tmpdir(), 'mizan-'));

function schemaCheck(schemaFolder: string): Check {
  // xmllint-wasm has no folders, so the schemas are laid side by side.
  const schemas = readXmlFiles(schemaFolder, '.xsd').map(({ fileName, contents }) => ({
    fileName: path.basename(fileName),
    contents: contents.replaceAll('../common/', ''),
  }));
  const isMain = ({ fileName }: XmlFile): boolean => fileName === 'UBL-Invoice-2.1.xsd';

  return async (folder) => {
    const { errors } = await validateXML({
      xml: readXmlFiles(folder, '.xml'),
      schema: schemas.filter(isMain),
      preload: schemas.filter((schema) => !isMain(schema)),
      maxMemoryPages: memoryPages.GiB,
    });
    return errors.map(({ rawMessage }) => rawMessage);
  };
}

// Saxon exits 0 whatever it finds, so the findings are read from its reports.
function rulesCheck(saxonJar: string, rulesFile: string): Check {
  return async (folder) => {
    const reports = mkdtempSync(path.join(scratch, 'reports-'));
    const saxon = ['-jar', saxonJar, `-s:${folder}`, `-xsl:${rulesFile}`, `-o:${reports}`];
    execFileSync('java', ['-Duser.timezone=Asia/Riyadh', ...saxon]);

    return readXmlFiles(reports, '.xml').flatMap(({ fileName, contents }) => {
      const found = contents.matchAll(
        /<svrl:(?:failed-assert|successful-report).*?<svrl:text>(.*?)</gs,
      );
      return [...found].map(([, text]) => `${fileName}: ${text}`);
    });
  };
}

/** A copy with a wrong total, an unknown profile and an element that UBL does not have. */
function writeBrokenCopy([first]: XmlFile[]): string {
  const folder = mkdtempSync(path.join(scratch, 'broken-'));
  const broken = String(first?.contents)
    .replace(/<cbc:TaxInclusiveAmount[^>]*>/, '$&1')
    .replace('reporting:1.0</cbc:ProfileID>', 'other</cbc:ProfileID><cbc:Unknown/>');
  writeFileSync(path.join(folder, 'broken.xml'), broken);
  return folder;
}

async function runRules(): Promise<void> {
  const [folder] = positionals;
  const { schemas, rules, saxon } = values;
  if (!folder || !schemas || !rules || !saxon) {
    throw new Error('Usage: npm run zatca:rules -- DIR --schemas DIR --rules DIR --saxon JAR');
  }

  const ruleFiles = readdirSync(rules).filter((name) => name.endsWith('.xsl'));
  if (ruleFiles.length !== 2) throw new Error(`${rules} should hold the two rule sets`);
  const checks = new Map([['UBL 2.1 schema', schemaCheck(schemas)]]);
  for (const name of ruleFiles) checks.set(name, rulesCheck(saxon, path.join(rules, name)));

  const documents = readXmlFiles(folder, '.xml');
  const brokenFolder = writeBrokenCopy(documents);
  for (const [name, check] of checks) {
    const findings = await check(folder);
    const inBroken = await check(brokenFolder);
    for (const finding of findings) console.log(finding);
    console.log(
      `${name}: ${findings.length} findings in ${documents.length} documents, ${inBroken.length} in a broken copy`,
    );
    if (findings.length > 0 || inBroken.length === 0) process.exitCode = 1;
  }
}

void runRules().finally(() => rmSync(scratch, { recursive: true }));
