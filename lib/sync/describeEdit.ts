import type { CollectionName } from '@/domain/records/collections';
import type { Edit } from '@/lib/log/edits';

const RECORD_NOUNS: Record<CollectionName, string> = {
  skaterProfiles: 'skater',
  activities: 'session',
  media: 'clip',
  trackingPaths: 'skater tracking',
  elements: 'custom element',
  segments: 'segment',
  programs: 'program',
  programItems: 'program element',
  rehearsals: 'rehearsal',
  musicFiles: 'music track',
  studioExports: 'highlight video',
  feedback: 'feedback',
};

const KIND_ADJECTIVES: Record<Edit['kind'], string> = { create: 'New', update: 'Edited', delete: 'Deleted' };

const TYPED_FIELD_NAMES = ['name', 'title', 'notes', 'comment'];

/** Returns a heading for the user, such as "Edited session". */
export function describeEdit({ kind, collection }: Edit): string {
  return `${KIND_ADJECTIVES[kind]} ${RECORD_NOUNS[collection]}`;
}

/** Returns the text that the user typed in `edit`, if any. */
export function findTypedText({ fields }: Edit): string | undefined {
  return TYPED_FIELD_NAMES.map((name) => fields[name]).find(
    (value): value is string => typeof value === 'string' && value !== '',
  );
}

/** Returns what discarding `edit` does, for its confirmation. */
export function describeDiscard({ kind, collection }: Edit): string {
  const noun = RECORD_NOUNS[collection];
  if (kind === 'update') return `The ${noun} goes back to the version saved in the cloud.`;
  if (kind === 'delete') return `The ${noun} returns to your log.`;
  if (collection === 'media') return "This clip is only on this phone, and will be deleted. This can't be undone.";
  const holdsClips = collection === 'activities' || collection === 'skaterProfiles';
  return `The ${noun} is removed from your log.${holdsClips ? ' Clips that are only on this phone move to a recovered session.' : ''}`;
}
