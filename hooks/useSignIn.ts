import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SignInReply } from '@/domain/contracts/app-operations';
import { beginSession } from '@/stores/session';
import { useFormat } from './useFormat';

interface SignInStep {
  runStep: (request: () => Promise<SignInReply>) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** Runs a sign-in call and acts on its outcome: a session, the code screen, or a message. */
export function useSignInStep(): SignInStep {
  const { t } = useTranslation();
  const { formatDate, describeError } = useFormat();
  const { mutate, isPending, data, error } = useMutation({
    // The mutation's argument closes over the password, so it must not stay in the cache.
    gcTime: 0,
    mutationFn: async (request: () => Promise<SignInReply>) => {
      const reply = await request();
      if (reply.outcome === 'signedIn') await beginSession(reply.customToken, reply.session);
      if (reply.outcome === 'codeRequired')
        router.navigate({ pathname: '/one-time-code', params: { challengeId: reply.challengeId } });
      return reply;
    },
  });

  function getErrorMessage(): string | null {
    if (error) return describeError(error);
    if (data?.outcome === 'locked')
      return t('signIn.locked', { time: formatDate(data.lockedUntil, 'time') });
    return data?.outcome === 'incorrect' || data?.outcome === 'codeExpired'
      ? t(`signIn.${data.outcome}`)
      : null;
  }

  return { runStep: mutate, isPending, errorMessage: getErrorMessage() };
}
