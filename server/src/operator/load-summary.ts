import type { FileReport, LoadReport } from '../market-load/load-report';

function formatFile(file: FileReport, changeVerb: string): string[] {
  const counts = [
    `${file.rowCount} read`,
    `${file.changedRowCount} ${changeVerb}`,
    ...(file.skippedRowCount > 0 ? [`${file.skippedRowCount} skipped`] : []),
    ...(file.pendingRowCount > 0
      ? [`${file.pendingRowCount} kept but not in use`]
      : []),
  ];
  const unlistedCount =
    file.skippedRowCount + file.pendingRowCount - file.problems.length;
  return [
    `${file.name}: ${file.error ? `${file.status}. ${file.error}` : counts.join(', ')}`,
    ...(file.error ? [] : file.notices.map(notice => `  ${notice}`)),
    ...file.problems.map(
      ({ location, message }) => `  ${file.name}, ${location}: ${message}`,
    ),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more`] : []),
  ];
}

export function formatLoadSummary(
  report: LoadReport,
  isDryRun: boolean,
): string[] {
  const changeVerb = isDryRun ? 'would change' : 'changed';
  const statusCounts = (
    ['loaded', 'unchanged', 'ignored', 'failed'] as const
  ).map(
    status =>
      `${report.files.filter(file => file.status === status).length} ${status}`,
  );
  return [
    ...report.files
      .filter(file => file.status !== 'unchanged')
      .flatMap(file => formatFile(file, changeVerb)),
    `Files: ${statusCounts.join(', ')}`,
    `Finishes and links: ${report.changedMarketCount} ${changeVerb}`,
    `Newest market day: ${report.newestMarketDate ?? 'none'}`,
    ...(isDryRun ? ['Dry run: nothing was stored.'] : []),
  ];
}
