import { isPlainObject, mapValues } from 'es-toolkit';

const REDACTED = '[redacted]';
const SECRET_KEY = /password|token|secret|authorization|cookie|loginId|^code$/i;

const TEXT_RULES: [pattern: RegExp, replacement: string][] = [
  // Firestore's channel URLs carry the ID token in their query string.
  [/(https?:\/\/[^\s?]+)\?\S*/g, '$1'],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]*/g, REDACTED],
  [
    /((?:password|token|secret|loginId|\bcode)"?\s*[:=]\s*)("(?:\\.|[^"\\])*"|\S+)/gi,
    `$1${REDACTED}`,
  ],
];

function redactValue(value: unknown): unknown {
  if (typeof value === 'string')
    return TEXT_RULES.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      value,
    );
  if (Array.isArray(value)) return value.map(redactValue);
  if (!isPlainObject(value)) return value;
  return mapValues(value, (child: unknown, key) =>
    SECRET_KEY.test(String(key)) ? REDACTED : redactValue(child),
  );
}

/** Returns a copy of `value` without credentials in its fields, URLs or messages. */
export function redactSecrets<Value>(value: Value): Value {
  return redactValue(value) as Value;
}
