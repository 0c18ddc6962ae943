import type { ReactElement, ReactNode } from 'react';
import ListCell from '../../components/ListCell';
import PagedList, { type PagedListProps } from '../../components/PagedList';
import StaleDataBanner from '../../components/states/StaleDataBanner';

interface Identified {
  id: string | number;
}

interface TargetListProps<Item> extends Pick<
  PagedListProps<Item>,
  'query' | 'header' | 'emptyState'
> {
  renderRow(item: Item): ReactElement;
}

function getKey({ id }: Identified): string {
  return String(id);
}

/** A paged list of watches, rules or alerts on one surface. */
const TargetList = <Item extends Identified>({
  renderRow,
  ...listProps
}: TargetListProps<Item>): ReactNode => (
  <>
    <StaleDataBanner queries={[listProps.query]} />
    <PagedList<Item>
      {...listProps}
      getKey={getKey}
      renderItem={(item, position) => (
        <ListCell {...position}>{renderRow(item)}</ListCell>
      )}
    />
  </>
);

export default TargetList;
