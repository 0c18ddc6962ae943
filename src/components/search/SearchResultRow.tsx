import { type FC, memo } from 'react';
import type { SearchResult } from '../../store/catalogApi';
import CatalogRow from '../catalog/CatalogRow';
import ListCell from '../ListCell';
import PriceLabel from '../prices/PriceLabel';

interface SearchResultRowProps {
  result: SearchResult;
  isFirst: boolean;
  isLast: boolean;
  onSelect(result: SearchResult): void;
}

const SearchResultRow: FC<SearchResultRowProps> = ({
  result,
  onSelect,
  ...cellProps
}) => (
  <ListCell {...cellProps}>
    <CatalogRow
      entry={result.entry}
      trailing={<PriceLabel price={result.price} />}
      onPress={() => onSelect(result)}
    />
  </ListCell>
);

// The list's parent renders on every keystroke.
export default memo(SearchResultRow);
