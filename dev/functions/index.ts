import { createFunctions } from '@/functions/create-functions';
import { getPorts, readBasePort } from '../environment';
import { connectSimulatedBank, createDevDependencies } from './dependencies';

// The emulator fires no schedules, so the launcher runs maintenance itself.
export const {
  session,
  portfolio,
  market,
  ticket,
  submitOrder,
  cancelOrder,
  modifyOrder,
  virtual,
  bankFeed,
  alertWritten,
} = createFunctions(createDevDependencies(connectSimulatedBank(getPorts(readBasePort()))));
