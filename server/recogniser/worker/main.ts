import workerpool from 'workerpool';
import {imageTower, TASKS} from './tasks';

// Ctrl-C reaches the whole process group, but the server must finish the photos
// that it holds. This process ends when its parent does.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => undefined);
}
process.on('disconnect', () => process.exit());

workerpool.worker(TASKS);

const graphFile = process.argv[2];
if (graphFile) {
  // A fault shows at the first photo.
  imageTower(graphFile).catch(() => undefined);
}
