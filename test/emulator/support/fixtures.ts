import { test as baseTest } from 'vitest';
import { createLocalServer } from '../../support/local-server';
import { EMULATOR_TEST_PORTS } from '../../support/ports';

export const test = baseTest
  .extend('server', () => createLocalServer(EMULATOR_TEST_PORTS))
  .extend('customer', ({ server }) => server.signInCustomer());
