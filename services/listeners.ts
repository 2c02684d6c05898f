import {
  collection,
  doc,
  getDocsFromServer,
  onSnapshot,
  query,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { SECOND_MS } from '@/domain/limits';
import { getServices } from './app-services';

const MAX_BACKOFF_MS = 30 * SECOND_MS;
// Without metadata changes, a cached result that the server then confirms raises no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface Observer<Value> {
  next: (value: Value) => void;
  error?: (error: { code: string }) => void;
}

/** Firestore ends a listener for good after an error, so this starts a new one with backoff. */
export function listenWithBackoff<Value>(
  listen: (observer: Required<Observer<Value>>) => Unsubscribe,
  observer: Observer<Value>,
): Unsubscribe {
  let failureCount = 0;
  // The first attempt is also deferred, so that a screen paints its cached data before it.
  let retryTimer = setTimeout(subscribe, 0);
  let unsubscribe: Unsubscribe | undefined;

  function subscribe(): void {
    const startedAt = Date.now();
    unsubscribe = listen({
      next: observer.next,
      error: (error) => {
        if (Date.now() - startedAt > MAX_BACKOFF_MS) failureCount = 0;
        retryTimer = setTimeout(subscribe, Math.min(SECOND_MS * 2 ** failureCount, MAX_BACKOFF_MS));
        failureCount += 1;
        observer.error?.(error);
      },
    });
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe?.();
  };
}

/** A snapshot from the memory cache can be empty or partial, so it must not replace stored data. */
function skipCachedSnapshots<Snapshot extends DocumentSnapshot | QuerySnapshot>(
  observer: Observer<Snapshot>,
): Observer<Snapshot> {
  return {
    ...observer,
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.next(snapshot);
    },
  };
}

export function listenToDocumentWithCache(
  path: string,
  observer: Observer<DocumentSnapshot>,
): Unsubscribe {
  const reference = doc(getServices().firebase.firestore, path);
  return listenWithBackoff((inner) => onSnapshot(reference, LISTEN_OPTIONS, inner), observer);
}

export function listenToDocument(path: string, observer: Observer<DocumentSnapshot>): Unsubscribe {
  return listenToDocumentWithCache(path, skipCachedSnapshots(observer));
}

function buildQuery(path: string, constraints: QueryConstraint[]): Query {
  return query(collection(getServices().firebase.firestore, path), ...constraints);
}

export function readCollection(
  path: string,
  constraints: QueryConstraint[],
): Promise<QuerySnapshot> {
  return getDocsFromServer(buildQuery(path, constraints));
}

export function listenToCollection(
  path: string,
  constraints: QueryConstraint[],
  observer: Observer<QuerySnapshot>,
): Unsubscribe {
  const reference = buildQuery(path, constraints);
  return listenWithBackoff(
    (inner) => onSnapshot(reference, LISTEN_OPTIONS, inner),
    skipCachedSnapshots(observer),
  );
}
