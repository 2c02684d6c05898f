import type { OperationName } from '@/domain/contracts/app-operations';
import * as market from '../market/handlers';
import { cancelOrder, modifyOrder } from '../orders/change';
import { resolveOrder, submitOrder } from '../orders/submit';
import { quoteOrder, sizeOrder } from '../orders/ticket';
import * as portfolio from '../portfolio/handlers';
import * as session from '../session/handlers';
import * as virtual from '../virtual/handlers';
import type { Handler } from './context';

/** The mapped type makes an operation without a handler a compile error. */
export const handlers: { [Name in OperationName]: Handler<Name> } = {
  ...session,
  ...portfolio,
  ...market,
  ...virtual,
  quoteOrder,
  sizeOrder,
  submitOrder,
  resolveOrder,
  cancelOrder,
  modifyOrder,
};
