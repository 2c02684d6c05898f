import { paths } from '@/domain/contracts/firestore-paths';
import type { DisplayChannel } from '@/domain/market/quote-channels';
import { isNewerQuote } from '@/domain/market/quotes';
import type { Board, Quote } from '@/domain/schemas/quote';
import type { Backend } from '../backend';
import { addFormatVersion } from '../storage';

/** Writes the quotes that are newer than the stored ones. The bank sends a quote only when it changes. */
export async function storeQuotes(
  { db }: Backend,
  channel: DisplayChannel,
  quotes: readonly Quote[],
): Promise<void> {
  const collection = db.collection(paths.quotes(channel));
  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...quotes.map(({ securityId }) => collection.doc(securityId)),
    );
    const latest = new Map(
      snapshots.map((snapshot) => [snapshot.id, snapshot.data() as Quote | undefined]),
    );
    for (const quote of quotes.map(addFormatVersion)) {
      if (!isNewerQuote(quote, latest.get(quote.securityId))) continue;
      latest.set(quote.securityId, quote);
      transaction.set(collection.doc(quote.securityId), quote);
    }
  });
}

/** The board is stored as JSON text, which is several times smaller on the wire than a map. */
export async function storeBoard({ db }: Backend, board: Board): Promise<void> {
  const boardRef = db.doc(paths.board(board.delayed));
  await db.runTransaction(async (transaction) => {
    const storedTime = (await transaction.get(boardRef)).get('time') as string | undefined;
    if (storedTime && storedTime >= board.time) return;
    transaction.set(boardRef, addFormatVersion({ time: board.time, json: JSON.stringify(board) }));
  });
}
