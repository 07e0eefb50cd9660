#!/usr/bin/env node
import { ApiError } from '@offmarket/shared/api/errors'
import { Command } from 'commander'
import { SetupError } from '../core/settings'
import { commands } from './commands'

const program = new Command('offmarket').description(
  'Private property listings and chat with verified investors. Settings are environment variables.',
)
for (const addCommand of commands) addCommand(program)

try {
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof SetupError || error instanceof ApiError ? error.message : error)
  process.exit(1)
}
