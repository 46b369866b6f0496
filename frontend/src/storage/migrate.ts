import type { Database } from '../platform/database';

/** Applies each migration above `PRAGMA user_version`, one transaction per migration. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  const versionRows = await database.query({ sql: 'PRAGMA user_version', params: [] });
  const currentVersion = Number(versionRows[0]?.[0]);
  for (const [index, statements] of migrations.entries()) {
    if (index < currentVersion) continue;
    await database.executeAtomically(
      [...statements, `PRAGMA user_version = ${index + 1}`].map((sql) => ({ sql, params: [] })),
    );
  }
}
