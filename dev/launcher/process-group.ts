import { spawn, type SpawnOptions } from 'node:child_process';
import { once, setMaxListeners } from 'node:events';

/** Child processes that stop together: when one exits, `signal` aborts and ends the rest. */
export class ProcessGroup {
  private readonly controller = new AbortController();
  private readonly exits: Promise<void>[] = [];
  readonly signal = this.controller.signal;

  constructor() {
    setMaxListeners(0, this.signal);
    // Registered here so that no way out of the parent leaves a detached child running.
    process.on('exit', () => this.controller.abort());
  }

  spawnProcess(
    label: string,
    command: string,
    args: string[],
    { env, ...options }: Omit<SpawnOptions, 'env'> & { env: Record<string, string> },
  ): void {
    const child = spawn(command, args, {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, ...env },
      // Outside the terminal's process group, a child gets one SIGINT from Ctrl-C, not two.
      // A second one makes the Firebase CLI exit before it has stopped Java.
      detached: true,
      ...options,
    });
    this.signal.addEventListener('abort', () => child.kill('SIGINT'));
    this.exits.push(
      once(child, 'exit').then(() =>
        this.controller.abort(new Error(`${label} exited unexpectedly.`)),
      ),
    );
  }

  async stopAll(): Promise<void> {
    this.controller.abort();
    await Promise.all(this.exits);
  }
}

/** Runs a command-line program, prints a failure as one line, and always stops its children. */
export function runWithProcessGroup(runProgram: (group: ProcessGroup) => Promise<void>): void {
  const group = new ProcessGroup();
  const stopAndExit = (): void => void group.stopAll().then(() => process.exit());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAndExit);
  runProgram(group)
    .catch((error: Error) => {
      if (error.name === 'AbortError') return;
      console.error(error.message);
      process.exitCode = 1;
    })
    .finally(stopAndExit);
}
