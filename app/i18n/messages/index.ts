import type {Language} from '../../../contract';
import {account} from './account';
import {capture} from './capture';
import {challenges} from './challenges';
import {collection} from './collection';
import {common} from './common';
import {danger} from './danger';
import {home} from './home';
import {identifying} from './identifying';
import {profile} from './profile';
import {result} from './result';
import {settings} from './settings';
import {stats} from './stats';

const FEATURES = [
  account,
  capture,
  challenges,
  collection,
  common,
  danger,
  home,
  identifying,
  profile,
  result,
  settings,
  stats,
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
