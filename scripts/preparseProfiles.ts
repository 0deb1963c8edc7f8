import {writePreparsed} from '../server/catalogue/preparsed';

try {
  writePreparsed();
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
