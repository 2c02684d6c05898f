import { mapValues } from 'es-toolkit';
import {
  bankOperations,
  type BankIdentity,
  type BankOperationName,
  type BankTrading,
  type MessageSender,
} from '@/domain/contracts/bank-operations';
import { AppError } from '@/domain/contracts/errors';
import { BANK_TIMEOUT_MS } from '@/domain/limits';

export interface GatewaySettings {
  url: string;
  token: string;
}

export type BankGateway = BankIdentity & BankTrading & MessageSender;

async function callGateway(
  { url, token }: GatewaySettings,
  operation: BankOperationName,
  request: unknown,
): Promise<unknown> {
  try {
    const response = await fetch(`${url}/v1/${operation}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(request),
      redirect: 'error',
      signal: AbortSignal.timeout(BANK_TIMEOUT_MS),
    });
    if (response.status === 404) throw new AppError('notFound');
    if (!response.ok)
      throw new AppError('bankUnavailable', `${operation} returned HTTP ${response.status}`);
    return bankOperations[operation].reply.parse(await response.json());
  } catch (error) {
    if (error instanceof AppError) throw error;
    // Only the error's name is kept: a parser's message can quote the reply body.
    throw new AppError('bankUnavailable', `${operation} failed with ${(error as Error).name}`);
  }
}

/** `getSettings` runs on each call, because secrets are readable only inside a request. */
export function createGatewayClient(getSettings: () => GatewaySettings): BankGateway {
  return mapValues(
    bankOperations,
    (_definition, operation) => async (request: unknown) =>
      callGateway(getSettings(), operation, request),
  ) as BankGateway;
}
