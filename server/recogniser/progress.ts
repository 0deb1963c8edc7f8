import {Presets, SingleBar} from 'cli-progress';

export type Advance = (done: number) => void;

export interface Progress {
  note(message: string): void;
  during<Result>(
    title: string,
    total: number,
    work: (advance: Advance) => Promise<Result>,
  ): Promise<Result>;
}

export const TERMINAL_PROGRESS: Progress = {
  note: message => console.error(message),
  async during(title, total, work) {
    const bar = new SingleBar(
      {
        format: `${title} {bar} {value}/{total}, {eta_formatted} left`,
        barsize: 20,
        etaBuffer: 200,
        linewrap: true,
        noTTYOutput: true,
        notTTYSchedule: 5000,
      },
      Presets.shades_classic,
    );
    bar.start(total, 0);
    try {
      return await work(done => bar.update(done));
    } finally {
      bar.stop();
    }
  },
};

export const NO_PROGRESS: Progress = {
  note: () => undefined,
  during: (_title, _total, work) => work(() => undefined),
};
