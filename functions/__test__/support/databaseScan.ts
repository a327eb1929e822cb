/** Every document under `parent`. It discovers collections, those of deleted documents included. */
export async function listAllDocuments(parent) {
  const collections = await parent.listCollections();
  const documentLists = await Promise.all(
    collections.map(async (collection) => {
      const documents = (await collection.get()).docs;
      const descendants = [];
      for (const reference of await collection.listDocuments()) {
        descendants.push(...(await listAllDocuments(reference)));
      }
      return [...documents, ...descendants];
    }),
  );
  return documentLists.flat();
}

/** The fields of every document, by path. */
export async function dumpDatabase(db) {
  const documents = await listAllDocuments(db);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/** The sorted paths of the documents whose path, field names or values match `pattern`. */
export function findMatchingPaths(dump, pattern) {
  return Object.keys(dump)
    .filter((path) => JSON.stringify([path, dump[path]]).match(pattern))
    .sort();
}
