export {ApiClient} from './ApiClient';
export {type OpenIdProvider, startOpenIdProvider} from './openIdProvider';
export {type Mail, type SmtpServer, startSmtpServer} from './smtpServer';
export {type ServerProcess, spawnServer} from './spawnServer';
export {createStorage, type Storage} from './storage';
