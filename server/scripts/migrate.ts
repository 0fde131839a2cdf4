import { parseConfig, serverConfigSchema } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';

const config = parseConfig(serverConfigSchema.pick({ DATABASE_URL: true }), process.env);

await migrateDatabase(config.DATABASE_URL);
console.log('The database is up to date.');
