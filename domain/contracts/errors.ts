import * as z from 'zod';

export const errorCodeSchema = z.enum([
  'sessionExpired',
  'forbidden',
  'notFound',
  'invalidInput',
  'tooLarge',
  'rateLimited',
  'bankUnavailable',
  'internal',
  'unreachable',
  'timeout',
  'keyReused',
  'priceUnknown',
  'notTradable',
  'quantityStep',
  'portfolioLimit',
  'positionLimit',
  'insufficientCash',
  'insufficientUnits',
  'watchlistLimit',
  'watchlistFull',
  'alertLimit',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** A failure whose `code` is safe to send to the app, which words it. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}
