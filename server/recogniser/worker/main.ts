import os from 'node:os';
import workerpool from 'workerpool';
import {imageTower, TASKS} from './tasks';

// Ctrl-C reaches the whole process group, but the server must finish the photos
// that it holds. This process ends when its parent does.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => undefined);
}
process.on('disconnect', () => process.exit());

// The model fills every core, and the server's replies must not wait for it.
os.setPriority(Math.min(os.getPriority() + 5, 19));

workerpool.worker(TASKS);

const graphFile = process.argv[2];
if (graphFile) {
  // A fault shows at the first photo.
  imageTower(graphFile).catch(() => undefined);
}
