import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface TextFile {
  name: string;
  content: string;
}

export async function hasContent(
  filePath: string,
  content: string,
): Promise<boolean> {
  return existsSync(filePath) && (await readFile(filePath, 'utf8')) === content;
}

/** Makes `directory` hold exactly `files`, and rewrites only those that differ. */
export async function syncDirectory(
  directory: string,
  files: TextFile[],
): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    if (!files.some(file => file.name === name)) {
      await rm(path.join(directory, name));
    }
  }
  for (const { name, content } of files) {
    const filePath = path.join(directory, name);
    if (!(await hasContent(filePath, content))) {
      await writeFile(filePath, content);
    }
  }
}
