import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** A page of tracking paths, the largest documents, holds at most 80 MB. */
const PAGE_SIZE = 200;

/** Yields the results page by page, so that memory stays bounded and no request outlasts its deadline. */
export async function* iterateDocuments(query: Query): AsyncIterable<QueryDocumentSnapshot> {
  let pageQuery = query;
  while (true) {
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    yield* docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = query.startAfter(docs.at(-1));
  }
}
