import type { Logger } from '../core/logging'
import type { Settings } from '../core/settings'
import type { Database } from './database'
import { openEmbedded } from './embedded'
import { openPostgres } from './postgres'

/** Opens the database that the settings name, and brings its schema up to date. */
export const openDatabase = (settings: Settings, log: Logger): Promise<Database> =>
  settings.databaseUrl
    ? openPostgres(settings.databaseUrl, settings.databasePoolSize, log)
    : openEmbedded(settings.dataDir, log)
