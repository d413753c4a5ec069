import { parseSettings, type Settings } from 'app/domain/settings';

import type { Database } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export async function loadSettings(database: Database): Promise<Settings> {
  const [row] = await database.runQuery((orm) => orm.select().from(settings));
  return parseSettings(row ?? {});
}

export async function saveSettings(database: Database, values: Settings): Promise<void> {
  await database.runTransaction(['settings'], (orm) =>
    orm
      .insert(settings)
      .values({ id: SETTINGS_ROW_ID, ...values })
      .onConflictDoUpdate({ target: settings.id, set: values }),
  );
}
