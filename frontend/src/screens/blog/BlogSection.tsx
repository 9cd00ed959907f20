import type { Group } from '@porchlight/common/contracts/groups';
import { useState, type ReactNode } from 'react';
import { Following } from '../../components/Deferred';
import type { BlogFilter } from '../../services/blog';
import { BlogFilters } from './BlogFilters';
import { PhotoWall } from './PhotoWall';
import { PostFeed } from './PostFeed';

export function BlogSection({ group }: { group: Group }): ReactNode {
  const [filter, setFilter] = useState<BlogFilter>({});
  const [showsPhotos, setShowsPhotos] = useState(false);
  const Body = showsPhotos ? PhotoWall : PostFeed;
  return (
    <>
      <BlogFilters
        groupId={group.id}
        filter={filter}
        onFilter={setFilter}
        showsPhotos={showsPhotos}
        onShowsPhotos={setShowsPhotos}
      />
      <Following>
        {/* The key starts each choice of filters at the top. */}
        <Body key={JSON.stringify(filter)} groupId={group.id} filter={filter} onFilter={setFilter} />
      </Following>
    </>
  );
}
