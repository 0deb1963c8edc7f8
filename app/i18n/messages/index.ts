import type {Language} from '../../../contract';
import {account} from './account';
import {backup} from './backup';
import {capture} from './capture';
import {challenges} from './challenges';
import {collection} from './collection';
import {common} from './common';
import {danger} from './danger';
import {firstAid} from './firstAid';
import {habitats} from './habitats';
import {home} from './home';
import {identifying} from './identifying';
import {profile} from './profile';
import {result} from './result';
import {search} from './search';
import {settings} from './settings';
import {stats} from './stats';
import {viewer} from './viewer';

const FEATURES = [
  account,
  backup,
  capture,
  challenges,
  collection,
  common,
  danger,
  firstAid,
  habitats,
  home,
  identifying,
  profile,
  result,
  search,
  settings,
  stats,
  viewer,
];

type Merged<Union> = (
  Union extends unknown ? (one: Union) => void : never
) extends (all: infer All) => void
  ? All
  : never;

export type Messages = Merged<(typeof FEATURES)[number]['en']>;

export function messagesIn(language: Language): Messages {
  return Object.assign({}, ...FEATURES.map(feature => feature[language]));
}
