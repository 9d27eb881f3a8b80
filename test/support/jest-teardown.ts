export { dropScratchDatabases as default } from './database';
