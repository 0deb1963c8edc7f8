import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {waitFor} from './waitFor';

export interface NodeProcess {
  pid: number;
  /** Standard output and standard error so far. */
  output(): string;
  /** Waits for a line, and gives its first group. Rejects if the process ends. */
  announced(line: RegExp, timeoutMs?: number): Promise<string>;
  /** Resolves to the exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export function startNode(args: string[], env = process.env): NodeProcess {
  const child = spawn(process.execPath, args, {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const closed = once(child, 'close').finally(() => (ended = true));

  return {
    pid: child.pid!,
    output: () => output,
    announced: (line, timeoutMs) =>
      waitFor(
        String(line),
        () => {
          if (ended) {
            throw new Error(`Exited with ${child.exitCode}:\n${output}`);
          }
          return line.exec(output)?.[1];
        },
        timeoutMs,
      ),
    async kill(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
