import type { Command } from 'commander'
import { backupCommands } from './backup'
import { demoCommand } from './demo'
import { investorsCommand } from './investors'
import { reportsCommand } from './reports'
import { serveCommand } from './serve'

export const commands: ((program: Command) => void)[] = [
  serveCommand,
  demoCommand,
  investorsCommand,
  reportsCommand,
  backupCommands,
]
