import { attempt, chunk, delay, range } from 'es-toolkit';
import type { OperationReply } from '@/domain/contracts/app-operations';
import { FORMAT_VERSION } from '@/domain/limits';
import type { Listing } from '@/domain/schemas/security';
import { createSecuritySearch, type SecuritySearch } from '@/domain/search/security-search';
import { getServices } from './app-services';
import { callOperation } from './callable';
import { reportError } from './crash-reports';

type CataloguePage = OperationReply<'getCataloguePage'>;
export type CatalogueManifest = Omit<CataloguePage, 'listings'>;

const INDEX_BATCH_SIZE = 50;
const MAX_BLOCKING_MS = 12;

function getPageFileName(pageIndex: number): string {
  return `catalogue-${pageIndex}.json`;
}

/** Returns null for a page that is missing, damaged or of another format. */
async function readStoredPage(pageIndex: number): Promise<CataloguePage | null> {
  const json = await getServices().device.fileCache.getItem(getPageFileName(pageIndex));
  const [, page] = attempt(
    () => JSON.parse(json ?? '') as (CataloguePage & { formatVersion: number }) | null,
  );
  return page?.formatVersion === FORMAT_VERSION ? page : null;
}

async function downloadPage(
  pageIndex: number,
  knownVersion: string | null,
): Promise<CataloguePage> {
  const page = await callOperation('getCataloguePage', { pageIndex, knownVersion });
  if (page.version !== knownVersion)
    await getServices()
      .device.fileCache.setItem(
        getPageFileName(pageIndex),
        JSON.stringify({ ...page, formatVersion: FORMAT_VERSION }),
      )
      .catch(reportError);
  return page;
}

async function loadPage(pageIndex: number, version: string): Promise<CataloguePage> {
  const stored = await readStoredPage(pageIndex);
  return stored?.version === version ? stored : downloadPage(pageIndex, null);
}

/** Brings the device's copy up to the server's version. */
export async function syncCatalogue(): Promise<CatalogueManifest> {
  const { version, pageCount } = await downloadPage(0, (await readStoredPage(0))?.version ?? null);
  for (const pageIndex of range(1, pageCount)) await loadPage(pageIndex, version);
  return { version, pageCount };
}

/** Indexes in short time slices, so that typing and scrolling stay responsive meanwhile. */
export async function buildSearchIndex({
  version,
  pageCount,
}: CatalogueManifest): Promise<SecuritySearch<Listing>> {
  const index = createSecuritySearch<Listing>([]);
  let sliceStartedAt = Date.now();
  for (const pageIndex of range(pageCount)) {
    for (const batch of chunk((await loadPage(pageIndex, version)).listings, INDEX_BATCH_SIZE)) {
      index.addEntries(batch);
      if (Date.now() - sliceStartedAt < MAX_BLOCKING_MS) continue;
      await delay(0);
      sliceStartedAt = Date.now();
    }
  }
  return index;
}
