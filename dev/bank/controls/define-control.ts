import * as z from 'zod';
import type { Bank } from '../bank';

export interface Control<Schema extends z.ZodType = z.ZodType, Result = unknown> {
  summary: string;
  input: Schema;
  run: (bank: Bank, input: z.input<Schema>) => Result;
}

export function defineControl<Shape extends z.ZodRawShape, Result>(
  summary: string,
  shape: Shape,
  run: (bank: Bank, input: z.output<z.ZodObject<Shape>>) => Result,
): Control<z.ZodObject<Shape>, Result> {
  const schema = z.object(shape);
  return { summary, input: schema, run: (bank, input) => run(bank, schema.parse(input)) };
}
