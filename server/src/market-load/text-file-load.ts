import { InputError } from '../common/input-error';
import { type MarketFile, readMarketText } from './files/market-files';
import { findFileLoader } from './formats/file-formats';
import type { FileContext, FileLoader, LoadContext } from './load-context';
import { FileReport } from './load-report';
import { LoadedFile } from './loaded-file.entity';

/** Compressing a file does not make it another file, unless both forms have been present at once. */
function getStoredPath(
  { absolutePath }: MarketFile,
  presentPaths: ReadonlySet<string>,
  versionByPath: ReadonlyMap<string, string | null>,
): string {
  const uncompressedPath = absolutePath.replace(/\.gz$/i, '');
  return presentPaths.has(uncompressedPath) || versionByPath.has(absolutePath)
    ? absolutePath
    : uncompressedPath;
}

async function storeFile(
  file: MarketFile,
  storedPath: string,
  loadFile: FileLoader,
  report: FileReport,
  context: LoadContext,
): Promise<void> {
  const { database } = context;
  const [{ id }] = await database.query<{ id: number }>(
    `INSERT INTO loaded_files (path, version) VALUES ($1, $2)
     ON CONFLICT (path) DO UPDATE SET version = $2 RETURNING id`,
    [storedPath, file.version],
  );
  const fileContext: FileContext = {
    ...context,
    report,
    fileId: id,
    fileModifiedAt: file.modifiedAt,
    hasUnconvertedRows: false,
  };
  await loadFile(await readMarketText(file), fileContext);
  if (fileContext.hasUnconvertedRows) {
    await database.manager.update(LoadedFile, id, { version: null });
  } else {
    report.assertSomeRowsValid();
  }
  report.fileId = id;
}

/** Stores each new or changed file. A file that fails leaves nothing, and the others still load. */
export async function loadTextFiles(
  files: readonly MarketFile[],
  context: LoadContext,
): Promise<FileReport[]> {
  const { database } = context;
  const loadedFiles = await database.manager.find(LoadedFile);
  const versionByPath = new Map(
    loadedFiles.map(({ path, version }) => [path, version]),
  );
  const presentPaths = new Set(files.map(file => file.absolutePath));
  const reports: FileReport[] = [];
  for (const file of files) {
    const report = new FileReport(file.name);
    reports.push(report);
    const loadFile = findFileLoader(file.name);
    const storedPath = getStoredPath(file, presentPaths, versionByPath);
    if (!loadFile) {
      report.status = 'ignored';
      report.error = 'The name matches no supported format or language.';
    } else if (versionByPath.get(storedPath) === file.version) {
      report.status = 'unchanged';
    } else {
      context.reportProgress(`Reading ${file.name}`);
      await database.query('SAVEPOINT market_file');
      try {
        await storeFile(file, storedPath, loadFile, report, context);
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
  }
  return reports;
}
