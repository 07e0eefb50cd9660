import { embeddedTemplate } from './database'

export async function setup() {
  if (!process.env.DATABASE_URL) await embeddedTemplate()
}
