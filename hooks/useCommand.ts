import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showToast } from '@/stores/overlays';
import { useFormat } from './useFormat';

export type Command<Input> = UseMutationResult<unknown, Error, Input>;

/** A mutation whose failure is reported in a toast. */
export function useCommand<Input = void>(
  runCommand: (input: Input) => Promise<unknown>,
): Command<Input> {
  const { describeError } = useFormat();
  return useMutation({
    mutationFn: (input: Input) => runCommand(input),
    onError: (error) => showToast({ tone: 'loss', title: describeError(error) }),
  });
}

/** While the screen is open, equal inputs get the same `id`, so a retry applies once. */
export function useIdempotentCommand<Input>(
  runCommand: (input: Input, id: string) => Promise<unknown>,
): Command<Input> {
  const [getId] = useState(() => memoize((_serialisedInput: string) => randomUUID()));
  return useCommand((input: Input) => runCommand(input, getId(JSON.stringify(input))));
}
