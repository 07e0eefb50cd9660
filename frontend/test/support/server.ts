import axios from 'axios'
import { fork, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import type { ServerAction } from './serverProcess.mts'

let child: ChildProcess
let exited: Promise<unknown>

async function nextAnswer() {
  const [answer] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The test server stopped.'))),
  ])
  return answer
}

/** The app reads the server's address as it loads, so nothing of it may be imported before. */
export async function startServer() {
  child = fork(join(__dirname, 'serverProcess.mts'), { execArgv: ['--import', 'tsx'] })
  exited = once(child, 'exit')
  process.env.EXPO_PUBLIC_API_URL = await nextAnswer()
  axios.defaults.proxy = false
}

export async function stopServer() {
  if (child.connected) child.disconnect()
  await exited
}

/** One at a time. */
export function onServer(action: ServerAction, ...args) {
  child.send({ action, args })
  return nextAnswer()
}
