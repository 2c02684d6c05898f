import { randomInt } from 'node:crypto';
import Big from 'big.js';
import * as z from 'zod';
import { MINUTE_MS } from '@/domain/limits';
import { toInstant } from '@/domain/market/clock';
import { roundPrice } from '@/domain/money/decimal';
import { idSchema, positiveDecimalSchema } from '@/domain/schemas/primitives';
import { defineControl } from './define-control';

export const setPrice = defineControl(
  'Fixes a price, in whole currency. An empty price returns to the simulated path.',
  {
    securityId: idSchema,
    price: positiveDecimalSchema.optional(),
    isRetroactive: z.boolean().default(false),
  },
  (bank, { securityId, price, isRetroactive }) => {
    const { listing } = bank.market.getSecurity(securityId);
    // The entry at the current time makes the quote newer than any that was already published.
    for (const fromMs of isRetroactive ? [0, bank.now()] : [bank.now()]) {
      bank.market.overridePrice(listing.id, { fromMs, price: price ?? null });
    }
  },
);

export const copySecurity = defineControl(
  'Lists a copy of a security at a fixed price, so that one test cannot disturb another.',
  { securityId: idSchema, price: positiveDecimalSchema, isPaused: z.boolean().default(false) },
  (bank, { securityId, price, isPaused }) => {
    const source = bank.market.getSecurity(securityId);
    const listing = { ...source.listing, id: `${securityId}-${randomInt(2 ** 40).toString(36)}` };
    bank.market.addSecurities([{ ...source, listing, categoryId: undefined }]);
    bank.market.overridePrice(listing.id, { fromMs: 0, price });
    if (isPaused) bank.pausedSecurityIds.add(listing.id);
    return listing;
  },
);

export const setMarketOpen = defineControl(
  "Ends or resumes today's session of an exchange, such as TASE, or of one security.",
  { target: idSchema, isOpen: z.boolean() },
  (bank, { target, isOpen }) => {
    if (isOpen) bank.market.earlyCloses.delete(target);
    else bank.market.earlyCloses.set(target, bank.now());
  },
);

export const setCalendars = defineControl(
  'Follows the real trading calendars, or keeps every market open.',
  { usesRealCalendars: z.boolean() },
  (bank, { usesRealCalendars }) => {
    bank.market.usesRealCalendars = usesRealCalendars;
  },
);

export const advanceClock = defineControl(
  "Moves the bank's clock forward.",
  { minutes: z.number().positive() },
  (bank, { minutes }) => {
    bank.clockOffsetMs += Math.round(minutes * MINUTE_MS);
    return toInstant(bank.now());
  },
);

export const splitSecurity = defineControl(
  'Splits a share, and fixes its price at the last price divided by the ratio.',
  { securityId: idSchema, ratio: positiveDecimalSchema },
  (bank, { securityId, ratio }) => {
    const { market } = bank;
    const security = market.getSecurity(securityId);
    const nowMs = bank.now();
    market.overridePrice(securityId, {
      fromMs: nowMs,
      price: roundPrice(Big(market.getPrice(security, nowMs)).div(ratio)),
    });
    market.splits.push({
      id: `split-${securityId}-${nowMs}`,
      kind: 'split',
      securityId,
      ratio,
      time: toInstant(nowMs),
    });
    for (const account of bank.customers.accounts.values())
      account.recordSplit(security.listing, ratio, nowMs);
  },
);
