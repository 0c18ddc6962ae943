import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListCell from '../../components/ListCell';
import PagedList from '../../components/PagedList';
import { useListImportRowsInfiniteQuery } from '../../store/importsApi';
import { SPACING } from '../../theme';
import type { ImportRow, ImportRowStatus } from '../../types/imports';
import AmbiguousRow from './AmbiguousRow';
import MatchedRow from './MatchedRow';
import SkippedRow from './SkippedRow';

export type CandidateIndexByRow = Record<number, number | undefined>;

interface PreviewRowListProps {
  importId: string;
  status: ImportRowStatus;
  header: ReactElement;
  candidateIndexByRow: CandidateIndexByRow;
  onChoose(candidateIndexByRow: CandidateIndexByRow): void;
}

function getRowKey({ row }: ImportRow): string {
  return String(row);
}

const PreviewRowList: FC<PreviewRowListProps> = ({
  importId,
  status,
  header,
  candidateIndexByRow,
  onChoose,
}) => {
  const { t } = useTranslation();
  const query = useListImportRowsInfiniteQuery({ id: importId, status });

  const renderRow = (importRow: ImportRow): ReactElement | null => {
    const { row, reason, values, candidates } = importRow;
    if (reason) {
      return <SkippedRow row={row} {...reason} />;
    }
    if (status === 'ambiguous') {
      return (
        <AmbiguousRow
          importRow={importRow}
          selectedIndex={candidateIndexByRow[row]}
          onSelect={index => onChoose({ ...candidateIndexByRow, [row]: index })}
        />
      );
    }
    return values && <MatchedRow candidate={candidates[0]} values={values} />;
  };

  return (
    <PagedList
      // Rows of the previous status must not be shown while those of another load.
      query={{ ...query, data: query.currentData }}
      getKey={getRowKey}
      header={
        <View style={styles.header}>
          {header}
          <AppText variant="caption" color="textSecondary">
            {t(`imports.hints.${status}`)}
          </AppText>
        </View>
      }
      emptyState={null}
      renderItem={(importRow, position) => (
        <ListCell {...position}>{renderRow(importRow)}</ListCell>
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});

export default PreviewRowList;
