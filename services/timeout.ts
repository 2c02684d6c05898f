import { AppError } from '@/domain/contracts/errors';
import { CALL_TIMEOUT_MS } from '@/domain/limits';

/** Unlike the Functions SDK's own timeout, this also covers the token refresh before a call. */
export function enforceTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('timeout')), CALL_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
