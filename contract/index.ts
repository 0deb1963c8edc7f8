export * from './auth';
export * from './danger';
export * from './errors';
export * from './health';
export * from './identification';
export * from './language';
export * from './photos';
export * from './profile';
