import { omit } from 'es-toolkit';
import * as z from 'zod';
import { create } from 'zustand';
import { orderDraftSchema, type OrderDraft } from '@/domain/orders/draft';
import type { Order, OrderTerms } from '@/domain/schemas/order';
import type { Instrument } from '@/domain/schemas/security';
import { userStorage } from '@/services/user-storage';
import { createPersistedStore } from './persisted-store';

const draftsSchema = z.object({
  /** The edited fields: by security for a new order, and by order for a modification. */
  drafts: z.record(z.string(), orderDraftSchema.partial()).default({}),
});

export const useDraftStore = createPersistedStore('drafts', userStorage, draftsSchema);

export function getDraftKey(securityId: string, original?: Order): string {
  return original ? `order:${original.id}` : `security:${securityId}`;
}

export function updateDraft(draftKey: string, changes: Partial<OrderDraft>): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [draftKey]: { ...drafts[draftKey], ...changes } },
  }));
}

export function discardDraft(draftKey: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [draftKey]) }));
}

export interface OrderReview {
  terms: OrderTerms;
  instrument: Instrument;
  original?: Order;
}

/** The confirmed terms. They are held in memory, so no link or restart can open a summary. */
export const useReviewStore = create<{ review: OrderReview | null }>(() => ({ review: null }));
