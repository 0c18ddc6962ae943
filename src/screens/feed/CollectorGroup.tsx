import type { FC } from 'react';
import RowGroup from '../../components/RowGroup';
import CollectorRow from '../../components/social/CollectorRow';
import FollowButton from '../../components/social/FollowButton';
import type { Collector } from '../../types/social';

interface CollectorGroupProps {
  title?: string;
  collectors: Collector[];
}

const CollectorGroup: FC<CollectorGroupProps> = ({ title, collectors }) => (
  <RowGroup title={title}>
    {collectors.map(collector => (
      <CollectorRow key={collector.handle} collector={collector}>
        <FollowButton collector={collector} />
      </CollectorRow>
    ))}
  </RowGroup>
);

export default CollectorGroup;
