import type { Command } from 'commander'
import { backupCommands } from './backup'
import { investorsCommand } from './investors'
import { reportsCommand } from './reports'
import { serveCommand } from './serve'

export const commands: ((program: Command) => void)[] = [
  serveCommand,
  investorsCommand,
  reportsCommand,
  backupCommands,
]
