import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';

import type { Environment } from './serverProcesses';

interface ProcessOptions {
  command: string[];
  logPath: string;
  cwd?: string;
  environment?: Environment;
}

/** A background process in its own process group, so that its children end with it. */
export class ManagedProcess {
  private child: ChildProcess | undefined;
  private readonly killOnExit = (): void => this.signalGroup('SIGKILL');

  constructor(private readonly options: ProcessOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  start(): this {
    const { command, logPath, cwd, environment } = this.options;
    const [executable = '', ...commandArguments] = command;
    const logDescriptor = openSync(logPath, 'a');
    this.child = spawn(executable, commandArguments, {
      cwd,
      env: { ...process.env, ...environment },
      stdio: ['ignore', logDescriptor, logDescriptor],
      detached: true,
    });
    closeSync(logDescriptor);
    process.once('exit', this.killOnExit);
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    process.off('exit', this.killOnExit);
    if (!this.child || !this.isRunning()) return;
    const exit = once(this.child, 'exit');
    this.signalGroup(signal);
    await exit;
  }

  isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  private signalGroup(signal: NodeJS.Signals): void {
    if (this.pid && this.isRunning()) process.kill(-this.pid, signal);
  }
}
