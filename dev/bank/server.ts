import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { mapValues } from 'es-toolkit';
import { build } from 'esbuild';
import express, { type ErrorRequestHandler, type Express } from 'express';
import * as z from 'zod';
import { bankOperations, type BankOperationName } from '@/domain/contracts/bank-operations';
import { getErrorCode } from '@/domain/contracts/errors';
import type { Bank, Fault } from './bank';
import { controls } from './controls';
import { createSimulatedGateway } from './gateway';

const PAGE_DIRECTORY = join(__dirname, 'control-page');

function takeFault(bank: Bank, operation: string, request: Partial<Fault>): Fault | undefined {
  const fault = bank.faults.find(
    (candidate) =>
      candidate.count > 0 &&
      candidate.operation === operation &&
      (['customerId', 'securityId'] as const).every(
        (field) => !candidate[field] || candidate[field] === request[field],
      ),
  );
  if (fault) fault.count -= 1;
  return fault;
}

function addGatewayRoutes(app: Express, bank: Bank, token: string): void {
  const gateway = createSimulatedGateway(bank);
  app.use('/v1', (request, response, next) =>
    request.get('authorization') === `Bearer ${token}` ? next() : response.sendStatus(401),
  );

  for (const [name, definition] of Object.entries(bankOperations)) {
    const runOperation = gateway[name as BankOperationName] as (request: unknown) => unknown;
    app.post(`/v1/${name}`, async (request, response) => {
      const fault = takeFault(bank, name, request.body as Partial<Fault>);
      if (fault) await sleep(fault.delayMs);
      if (fault?.mode === 'error') return response.sendStatus(503);
      const reply = runOperation(definition.request.parse(request.body));
      return fault?.mode === 'dropReply' ? request.socket.destroy() : response.json(reply);
    });
  }
}

function addControlRoutes(app: Express, bank: Bank): void {
  for (const [name, control] of Object.entries(controls)) {
    app.post(`/controls/${name}`, (request, response) =>
      response.json(control.run(bank, request.body as never) ?? null),
    );
  }
  app.get('/controls', (_request, response) =>
    response.json(
      mapValues(controls, ({ summary, input }) => ({
        summary,
        input: z.toJSONSchema(input, { io: 'input' }),
      })),
    ),
  );
  app.get('/page.js', async (_request, response) => {
    const { outputFiles } = await build({
      entryPoints: [join(PAGE_DIRECTORY, 'page.ts')],
      format: 'esm',
      write: false,
    });
    response.type('js').send(outputFiles[0]?.text);
  });
  app.use(express.static(PAGE_DIRECTORY));
}

const sendError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: z.prettifyError(error) });
  else
    response.status(getErrorCode(error) === 'notFound' ? 404 : 500).json({ error: String(error) });
};

export function createBankServer(bank: Bank, token: string): Express {
  const app = express()
    .disable('etag')
    .use(express.json({ limit: '5mb' }));
  addGatewayRoutes(app, bank, token);
  addControlRoutes(app, bank);
  return app.use(sendError);
}
