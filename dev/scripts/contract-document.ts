import * as z from 'zod';
import { bankEventSchema } from '@/domain/contracts/bank-events';
import { bankInterfaces } from '@/domain/contracts/bank-operations';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export const CONTRACT_PATH = 'docs/bank-contract.md';

function describeObject(
  { properties, required = [], propertyNames, additionalProperties }: JsonSchema,
  indent: string,
): string {
  if (!properties)
    return `Record<${describeType(propertyNames as JsonSchema)}, ${describeType(additionalProperties as JsonSchema, indent)}>`;
  const lines = Object.entries(properties as Record<string, JsonSchema>).map(([name, field]) => {
    const comment = field.description ? ` // ${field.description}` : '';
    return `${indent}  ${name}${required.includes(name) ? '' : '?'}: ${describeType(field, `${indent}  `)};${comment}`;
  });
  return lines.length === 0 ? '{}' : ['{', ...lines, `${indent}}`].join('\n');
}

function describeType(schema: JsonSchema, indent = ''): string {
  const alternatives = schema.anyOf ?? schema.oneOf;
  const literals = schema.const === undefined ? schema.enum : [schema.const];
  if (schema.$ref) return schema.$ref.replace('#/$defs/', '');
  if (alternatives)
    return alternatives.map((alternative) => describeType(alternative, indent)).join(' | ');
  if (literals) return literals.map((literal) => JSON.stringify(literal)).join(' | ');
  if (schema.type === 'array') return `Array<${describeType(schema.items as JsonSchema, indent)}>`;
  if (schema.type === 'object') return describeObject(schema, indent);
  const constraint = schema.format ?? schema.pattern;
  return [schema.type].flat().join(' | ') + (constraint ? ` /* ${constraint} */` : '');
}

function formatSection(title: string, summary: string | undefined, declarations: string[]): string {
  return [title, summary, ['```ts', ...declarations, '```'].join('\n')]
    .filter(Boolean)
    .join('\n\n');
}

export function renderContract(): string {
  const definitions: Record<string, JsonSchema> = {};

  function declareType(name: string, schema: z.ZodType): string {
    // As a field, a named schema is referenced instead of being spelled out again.
    const { properties, $defs } = z.toJSONSchema(z.object({ root: schema }));
    Object.assign(definitions, $defs);
    return `type ${name} = ${describeType(properties?.root as JsonSchema)};`;
  }

  const operationSections = Object.entries(bankInterfaces).flatMap(
    ([interfaceName, operations]) => [
      `## The ${interfaceName} interface`,
      ...Object.entries(operations).map(([name, { summary, request, reply }]) =>
        formatSection(`### ${name}`, summary, [
          declareType('Request', request),
          declareType('Reply', reply),
        ]),
      ),
    ],
  );
  const eventSections = bankEventSchema.options.map((event) =>
    formatSection(`### ${event.shape.type.value}`, event.description, [
      declareType('Event', event),
    ]),
  );
  const typeDeclarations = Object.entries(definitions)
    .map(([name, schema]) => `type ${name} = ${describeType(schema)};`)
    .sort();

  return [
    '# Bank contract',
    'Generated from `domain/contracts/` by `npm run docs:contract`. [Bank integration](bank-integration.md) covers transport, signing and units.',
    ...operationSections,
    '## Events',
    ...eventSections,
    `${formatSection('## Shared types', undefined, typeDeclarations)}\n`,
  ].join('\n\n');
}
