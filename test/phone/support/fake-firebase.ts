// The browser tests cover the real SDK; these tests need only data on the screens.

export const fakeServer = { documents: {}, runOperation: async () => ({}) };

const createSnapshot = (path) => ({
  id: path.split('/').at(-1),
  metadata: { fromCache: false },
  exists: () => path in fakeServer.documents,
  data: () => fakeServer.documents[path],
  get: (field) => fakeServer.documents[path]?.[field],
  docs: Object.keys(fakeServer.documents)
    .filter((candidate) => candidate.replace(/\/[^/]+$/, '') === path)
    .map(createSnapshot),
});
const ignoreCall = () => undefined;

export const getReactNativePersistence = (storage) => ({ storage });
export const signInWithCustomToken = async () => undefined;
export const httpsCallable =
  () =>
  async ({ operation, ...request }) => ({
    data: await fakeServer.runOperation(operation, request),
  });
export const doc = (_firestore, path) => path;
export const query = (path) => path;
export const getDocsFromServer = async (path) => createSnapshot(path);

export function onSnapshot(path, _options, observer) {
  observer.next(createSnapshot(path));
  return ignoreCall;
}

export {
  doc as collection,
  ignoreCall as documentId,
  ignoreCall as endAt,
  ignoreCall as limit,
  ignoreCall as orderBy,
  ignoreCall as signOut,
  ignoreCall as where,
};
