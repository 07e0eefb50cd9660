import type { Command } from 'commander'
import { backupCommands } from './backup'
import { investorsCommand } from './investors'
import { serveCommand } from './serve'

export const commands: ((program: Command) => void)[] = [
  serveCommand,
  investorsCommand,
  backupCommands,
]
