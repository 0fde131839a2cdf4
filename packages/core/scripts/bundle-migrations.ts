// A phone bundle cannot read .sql files, so the app imports drizzle-kit's output as one JSON array.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = 'src/db/migrations';
const scripts = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map(({ sql }) =>
  sql.join(''),
);

writeFileSync(`${migrationsDirectory}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
