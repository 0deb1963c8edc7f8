import {device, launchApp, signedInApp, wait} from './runningApp';
import type {Candidate} from '../../contract';
import {byId, OWN} from '../rules/ledger';
import type {FakeApi} from '../services/api/testing/FakeApi';
import {chooseBackup} from '../store/backup/choices';
import {updateLedger} from '../store/ledgerAccess';
import {LADYBIRD, replyOf, WASP} from './fixtures';

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Long enough for the slow lane to finish, and to try again. */
export const settle = () => wait(30_000);

export async function collect(app: App, species: Candidate, photo: string) {
  app.api.reply = replyOf(species);
  const id = await app.shoot(photo);
  await app.save(id);
  return id;
}

/** Two ladybirds and a wasp, saved before the backup was switched on. */
export async function backedUpApp() {
  const app = await signedInApp();
  const ids = [
    await collect(app, LADYBIRD, 'first'),
    await collect(app, LADYBIRD, 'second'),
    await collect(app, WASP, 'third'),
  ];
  await app.dispatch(chooseBackup(true));
  await settle();
  return {app, ids, backupId: app.records().backup[OWN].id!};
}

/** More finds like the first, which share its photo. */
export function multiply(app: App, count: number) {
  return app.dispatch(
    updateLedger(({observations: [first]}) => ({
      observations: byId(
        Array.from({length: count}, (_, index) => ({
          ...first,
          id: `copy${index}`,
        })),
      ),
    })),
  );
}

export async function secondDevice(api: FakeApi) {
  device.reset();
  const app = await launchApp(api);
  await app.signIn();
  return app;
}

export function findsIn(api: FakeApi, backupId: string) {
  return api.backups
    .records(backupId)
    .flatMap(({kind, id}) => (kind === 'observations' ? id : []))
    .sort();
}
