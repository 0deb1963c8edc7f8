// Gives Gradle and Xcode the build settings that the JavaScript bundle gets.
//   node scripts/phoneSettings.mjs NAME             prints that setting
//   node scripts/phoneSettings.mjs --check-release  fails if they can't ship
import process from 'node:process';
import {fileURLToPath} from 'node:url';
import dotenv from '@expo/env';

const root = fileURLToPath(new URL('..', import.meta.url));
dotenv.loadProjectEnv(root, {mode: 'production', silent: true});

const [wanted] = process.argv.slice(2);
if (wanted !== '--check-release') {
  process.stdout.write(process.env[wanted] ?? '');
} else if (!/^https:\/\/[^/]/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
  console.error(
    "error: A release needs EXPO_PUBLIC_SERVER_URL to be your server's https:// address. Set it in .env.",
  );
  process.exitCode = 1;
}
