import type { FC, ReactElement } from 'react';
import type { VaultItem } from '../../types/vault';
import ListCell from '../ListCell';
import PagedList, { type PagedListProps } from '../PagedList';

interface VaultItemListProps extends Omit<
  PagedListProps<VaultItem>,
  'getKey' | 'renderItem'
> {
  renderRow(item: VaultItem): ReactElement;
}

function getItemId(item: VaultItem): string {
  return item.id;
}

const VaultItemList: FC<VaultItemListProps> = ({ renderRow, ...listProps }) => (
  <PagedList
    {...listProps}
    getKey={getItemId}
    renderItem={(item, position) => (
      <ListCell {...position}>{renderRow(item)}</ListCell>
    )}
  />
);

export default VaultItemList;
