import * as z from 'zod';
import { bankOperations, type BankOperationName } from '@/domain/contracts/bank-operations';
import { countSchema, idSchema } from '@/domain/schemas/primitives';
import { defineControl } from './define-control';

export const addFault = defineControl(
  'Delays, fails, or drops the reply of the next calls to an operation.',
  {
    operation: z.enum(Object.keys(bankOperations) as BankOperationName[]),
    mode: z.enum(['delay', 'error', 'dropReply']),
    customerId: idSchema.optional(),
    securityId: idSchema.optional(),
    delayMs: countSchema.default(0),
    count: countSchema.default(1),
  },
  (bank, fault) => {
    bank.faults.push(fault);
  },
);

export const clearFaults = defineControl('Removes every fault.', {}, (bank) => {
  bank.faults = [];
});

export const setOrderEvents = defineControl(
  'Drops order events, which leaves them to reconciliation.',
  { areDropped: z.boolean() },
  (bank, { areDropped }) => {
    bank.dropsOrderEvents = areDropped;
  },
);
