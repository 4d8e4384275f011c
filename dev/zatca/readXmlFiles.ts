import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface XmlFile {
  /** The path below the folder. */
  fileName: string;
  contents: string;
}

/** Throws where there are none, so that a wrong folder cannot pass a check. */
export function readXmlFiles(folder: string, extension: '.xml' | '.xsd'): XmlFile[] {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith(extension),
  );
  if (names.length === 0) throw new Error(`${folder} holds no ${extension} file`);
  return names.map((fileName) => ({
    fileName,
    contents: readFileSync(path.join(folder, fileName), 'utf8'),
  }));
}
