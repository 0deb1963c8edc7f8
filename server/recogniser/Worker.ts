import workerpool, {type Pool} from 'workerpool';
import {packagePath} from '../packageRoot';
import type {TASKS} from './worker/tasks';

type Tasks = typeof TASKS;

/**
 * A process for ONNX Runtime, which blocks its thread while it runs. Unlike a
 * thread, it returns all its memory at the end, and its crash is not ours.
 */
export class Worker {
  private readonly pool: Pool;
  private closing?: ReturnType<Pool['terminate']>;

  /** Given an image tower, it starts loading it, however busy the caller is. */
  constructor(graphFile?: string) {
    this.pool = workerpool.pool(packagePath('dist', 'worker.js'), {
      workerType: 'process',
      maxWorkers: 1,
      ...(graphFile && {minWorkers: 1, forkArgs: [graphFile]}),
      forkOpts: {
        serialization: 'advanced',
        execArgv: [],
        env: {...process.env, ORT_DISABLE_TELEMETRY: '1'},
      },
    });
  }

  /** For one job, whose memory should not outlast it. */
  static async during<Result>(
    job: (worker: Worker) => Promise<Result>,
  ): Promise<Result> {
    const worker = new Worker();
    try {
      return await job(worker);
    } finally {
      await worker.close();
    }
  }

  async run<Name extends keyof Tasks>(
    task: Name,
    ...inputs: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    return await this.pool.exec(task, inputs);
  }

  async close(): Promise<void> {
    // Terminating twice at once would leave the first call waiting for ever.
    await (this.closing ??= this.pool.terminate(true));
  }
}
