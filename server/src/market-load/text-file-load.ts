import { InputError } from '../common/input-error';
import { getLastLine } from './files/csv-truncation';
import {
  assertFileUnchanged,
  type MarketFile,
  readMarketText,
} from './files/market-files';
import { findFileLoader } from './formats/file-formats';
import type { FileContext, FileLoader, LoadContext } from './load-context';
import { FileReport } from './load-report';
import { LoadedFile } from './loaded-file.entity';

type DirectoryContext = LoadContext & Pick<FileContext, 'storedPaths'>;

interface TextFile extends MarketFile {
  storedPath: string;
  loadFile: FileLoader;
  previousLastLine: string | null;
}

/** Compressing a file does not make it another file, unless both forms have been present at once. */
function getStoredPath(
  { absolutePath }: MarketFile,
  presentPaths: ReadonlySet<string>,
  loadedFilesByPath: ReadonlyMap<string, LoadedFile>,
): string {
  const uncompressedPath = absolutePath.replace(/\.gz$/i, '');
  return presentPaths.has(uncompressedPath) ||
    loadedFilesByPath.has(absolutePath)
    ? absolutePath
    : uncompressedPath;
}

async function storeFile(
  file: TextFile,
  report: FileReport,
  context: DirectoryContext,
): Promise<void> {
  const { database } = context;
  const text = await readMarketText(file);
  const [{ id }] = await database.query<{ id: number }>(
    `INSERT INTO loaded_files (path, version, last_line) VALUES ($1, $2, $3)
     ON CONFLICT (path) DO UPDATE SET version = $2, last_line = $3 RETURNING id`,
    [file.storedPath, file.version, getLastLine(text)],
  );
  const fileContext: FileContext = {
    ...context,
    report,
    fileId: id,
    fileModifiedAt: file.modifiedAt,
    previousLastLine: file.previousLastLine,
    hasUnconvertedRows: false,
  };
  await assertFileUnchanged(file, context.minFileAgeMs);
  await file.loadFile(text, fileContext);
  if (fileContext.hasUnconvertedRows) {
    await database.manager.update(LoadedFile, id, { version: null });
  } else {
    report.assertSomeRowsValid();
  }
  report.fileId = id;
}

/** Stores all of `file` or none of it. */
async function tryStoreFile(
  file: TextFile,
  report: FileReport,
  context: DirectoryContext,
): Promise<void> {
  const { database } = context;
  context.reportProgress(`Reading ${file.name}`);
  await database.query('SAVEPOINT market_file');
  try {
    await storeFile(file, report, context);
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    await database.query('ROLLBACK TO SAVEPOINT market_file');
    report.status = 'failed';
    report.error = error.message;
  }
  await database.query('RELEASE SAVEPOINT market_file');
}

/** Stores each new or changed file. A file that fails leaves nothing, and the others still load. */
export async function loadTextFiles(
  files: readonly MarketFile[],
  context: LoadContext,
): Promise<FileReport[]> {
  const loadedFiles = await context.database.manager.find(LoadedFile);
  const loadedFilesByPath = new Map(loadedFiles.map(file => [file.path, file]));
  const presentPaths = new Set(files.map(file => file.absolutePath));
  const reports: FileReport[] = [];
  const storedPaths = files.map(file =>
    getStoredPath(file, presentPaths, loadedFilesByPath),
  );
  for (const [index, file] of files.entries()) {
    const report = new FileReport(file.name);
    reports.push(report);
    const loadFile = findFileLoader(file.name);
    if (!loadFile) {
      report.status = 'ignored';
      report.error = 'The name matches no supported format or language.';
      continue;
    }
    const storedPath = storedPaths[index];
    const loadedFile = loadedFilesByPath.get(storedPath);
    const previousLastLine = loadedFile?.lastLine ?? null;
    const textFile = { ...file, storedPath, loadFile, previousLastLine };
    if (loadedFile?.version === file.version) {
      report.status = 'unchanged';
    } else {
      await tryStoreFile(textFile, report, { ...context, storedPaths });
    }
  }
  return reports;
}
