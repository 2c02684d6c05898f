import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@/domain/limits';
import { callOperation } from '@/services/callable';
import { answerConfirmation, hideToast } from './overlays';
import { expireSession, hasIdledOut, useAccessStore, useSessionStore } from './session';
import { useUserSettings } from './user-settings';

const REPORT_INTERVAL_MS = MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const BACKGROUND_LOCK_TIMEOUT_MS = 30 * SECOND_MS;

let backgroundedAt = Infinity;
let reportedAt = 0;
let reportTimer: ReturnType<typeof setTimeout> | undefined;

function expireIfIdle(): void {
  if (hasIdledOut()) expireSession();
}

function reportActivity(): void {
  const { session, lastActivityAt } = useSessionStore.getState();
  reportTimer = undefined;
  reportedAt = Date.now();
  if (session && !hasIdledOut())
    callOperation('reportActivity', { idleMs: Math.max(reportedAt - lastActivityAt, 0) }).catch(
      noop,
    );
}

/** Call for the user's touch or typing only; ticks and polling must not extend a session. */
export function recordActivity(): void {
  expireIfIdle();
  const now = Date.now();
  const isRecorded = now - useSessionStore.getState().lastActivityAt < IDLE_CHECK_INTERVAL_MS;
  if (useAccessStore.getState().status !== 'active' || isRecorded) return;
  useSessionStore.setState({ lastActivityAt: now });
  reportTimer ??= setTimeout(reportActivity, Math.max(reportedAt + REPORT_INTERVAL_MS - now, 0));
}

function lockIfEnabled(): void {
  if (!useUserSettings.getState().usesBiometrics || useAccessStore.getState().status !== 'active')
    return;
  hideToast();
  answerConfirmation(false);
  useAccessStore.setState({ status: 'locked' });
}

function handleForeground(): void {
  expireIfIdle();
  if (Date.now() - backgroundedAt >= BACKGROUND_LOCK_TIMEOUT_MS) lockIfEnabled();
  backgroundedAt = Infinity;
}

/** Timers stop in the background, so idle time is also checked on return to the foreground. */
export function watchIdleTime(): () => void {
  handleForeground();
  const timer = setInterval(expireIfIdle, IDLE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundedAt = Date.now();
    if (state === 'active') handleForeground();
    focusManager.setFocused(state === 'active');
  });
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
