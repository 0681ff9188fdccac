import { fork } from 'node:child_process';
import { once } from 'node:events';
import { HttpError } from '../errors/httpErrors.js';
import type { TaskRequest, TaskResponse } from './messages.js';

/** A subprocess that answers one request at a time. */
export class TaskProcess {
  private readonly subprocess = fork(new URL('./main.js', import.meta.url), {
    // It parses uploaded files, so it gets none of the server's secrets.
    env: { MALLOC_MMAP_THRESHOLD_: process.env.MALLOC_MMAP_THRESHOLD_ },
    serialization: 'advanced',
  });

  constructor() {
    // An idle subprocess does not keep the server alive. It exits when its channel closes.
    this.subprocess.unref();
    this.subprocess.channel?.unref();
  }

  get isRunning(): boolean {
    return this.subprocess.connected && !this.subprocess.killed;
  }

  /** Kills the subprocess after `timeoutMs`, or when `signal` aborts. */
  async sendRequest<TResult>(
    request: TaskRequest,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<TaskResponse<TResult>> {
    signal?.throwIfAborted();
    const killProcess = (): void => this.killProcess();
    const timer = setTimeout(killProcess, timeoutMs);
    const listenerController = new AbortController();
    const listenerOptions = { signal: listenerController.signal };
    signal?.addEventListener('abort', killProcess, listenerOptions);
    try {
      // A failed send means that the subprocess is closing, which the close event reports.
      this.subprocess.send(request, () => undefined);
      const [response] = await Promise.race([
        once(this.subprocess, 'message', listenerOptions),
        once(this.subprocess, 'close', listenerOptions).then(() => []),
      ]);
      signal?.throwIfAborted();
      if (!response) throw this.createExitError(request.name);
      return response;
    } finally {
      clearTimeout(timer);
      listenerController.abort();
    }
  }

  killProcess(): void {
    this.subprocess.kill('SIGKILL');
  }

  /** A timeout or an exhausted heap ends the subprocess with a signal, and a fault in its code with an exit code. */
  private createExitError(name: string): Error {
    const { exitCode, signalCode } = this.subprocess;
    return signalCode
      ? new HttpError(400, 'file_too_complex', `${name} exceeded its time or memory limit (${signalCode})`)
      : new Error(`the subprocess of ${name} exited with code ${exitCode} and no response`);
  }
}
