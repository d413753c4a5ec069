import type { MotionEvent } from 'app/domain/motion';

import type { Database } from './database';
import { motionEvents } from './schema';

export async function insertMotionEvent(database: Database, event: MotionEvent): Promise<void> {
  await database.runTransaction(['motionEvents'], (orm) => orm.insert(motionEvents).values(event));
}
