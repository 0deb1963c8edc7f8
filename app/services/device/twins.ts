// Callers are type-checked against the phone's modules alone. This file makes
// tsc fail when a browser twin exports anything else.

type Twins<Phone, Web> = [Phone, Web] extends [Web, Phone] ? true : false;
type AllTrue<Checks extends true[]> = Checks;

// prettier-ignore
export type EveryTwinMatches = AllTrue<[
  Twins<typeof import('../../config/settings'), typeof import('../../config/settings.web')>,
  Twins<typeof import('../../notifications/reminders'), typeof import('../../notifications/reminders.web')>,
  Twins<typeof import('./GoogleMap'), typeof import('./GoogleMap.web')>,
  Twins<typeof import('./Viewfinder'), typeof import('./Viewfinder.web')>,
  Twins<typeof import('./announce'), typeof import('./announce.web')>,
  Twins<typeof import('./cameraAccess'), typeof import('./cameraAccess.web')>,
  Twins<typeof import('./keyValue'), typeof import('./keyValue.web')>,
  Twins<typeof import('./links'), typeof import('./links.web')>,
  Twins<typeof import('./position'), typeof import('./position.web')>,
  Twins<typeof import('./systemSettings'), typeof import('./systemSettings.web')>,
  Twins<typeof import('./photos/FileImage'), typeof import('./photos/FileImage.web')>,
  Twins<typeof import('./photos/chooser'), typeof import('./photos/chooser.web')>,
  Twins<typeof import('./photos/decoder'), typeof import('./photos/decoder.web')>,
  Twins<typeof import('./photos/files'), typeof import('./photos/files.web')>,
  Twins<typeof import('./photos/originals'), typeof import('./photos/originals.web')>,
  Twins<typeof import('./photos/xml'), typeof import('./photos/xml.web')>,
  Twins<typeof import('./tabs'), typeof import('./tabs.web')>,
]>;
