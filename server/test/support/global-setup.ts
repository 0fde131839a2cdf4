export { assertDatabaseReachable as setup } from './temporary-database.js';
