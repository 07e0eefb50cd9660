import { existsSync } from 'node:fs'
import { dirname, join } from 'node:path'

const MIGRATIONS = 'backend/src/db/migrations'

// The sources and the built command lie at different depths below the package's root.
function rootAbove(folder: string): string {
  if (existsSync(join(folder, MIGRATIONS))) return folder
  if (dirname(folder) === folder) throw new Error(`The installation lacks ${MIGRATIONS}.`)
  return rootAbove(dirname(folder))
}

const root = rootAbove(import.meta.dirname)

export const paths = {
  migrations: join(root, MIGRATIONS),
  sellerApp: join(root, 'frontend/dist'),
  buyerPage: join(root, 'buyer/dist'),
}
