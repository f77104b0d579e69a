import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Media } from '@/domain/records/log';

import { StoredClipRow } from './StoredClipRow';

export const MAX_LISTED_CLIP_COUNT = 20;

interface StoredClipListProps {
  title: string;
  mediaList: readonly Media[];
  onSelect: (media: Media) => void;
}

/** A section with the first `MAX_LISTED_CLIP_COUNT` of `mediaList`. It renders nothing for an empty list. */
export function StoredClipList({ title, mediaList, onSelect }: StoredClipListProps): ReactNode {
  if (mediaList.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {mediaList.slice(0, MAX_LISTED_CLIP_COUNT).map((media) => (
          <StoredClipRow key={media.id} media={media} onPress={() => onSelect(media)} />
        ))}
      </ListGroup>
    </>
  );
}
