// The worker's entry when the server runs from source. The build puts the bundled tasks in its place.
import { tsImport } from 'tsx/esm/api'

export const { clean, stamp } = await tsImport('./worker/tasks.ts', import.meta.url)
