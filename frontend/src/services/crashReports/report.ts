import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native'
import { Platform } from 'react-native'
import { failedRequests } from './failedRequests'

/** An error's message can quote anything. Only these fixed words of engines and React are passed on. */
const KNOWN_FAULT =
  /Cannot (read|set) propert(y|ies)|is not (a function|a constructor|an object|defined|iterable)|Maximum (call stack size|update depth) exceeded|Invalid time value|Minified React error #\d{1,3}\b/

const ERROR_CLASS = /^([A-Z][A-Za-z]{0,40})?(Error|Exception)$/
const FUNCTION_NAME = /^[\w$.<>?]{1,80}$/
const BUNDLE = /(?:^|[/ ])(index\.android\.bundle|main\.jsbundle|[\w-]+-[0-9a-f]{32}\.js)$/

/** A stack can name the page's address, and its parser takes lines of a message for frames. */
function bundleAt(location = '') {
  const name = BUNDLE.exec(location)?.[1]
  return name && `app:///${name}`
}

function frameOf({ filename, function: name = '', lineno, colno }: StackFrame): StackFrame[] {
  const bundle = bundleAt(filename)
  if (!bundle) return []
  // Hermes counts its bytecode offsets from 0, and Sentry reads columns from 1.
  const isBytecode = Platform.OS !== 'web' && lineno === 1 && colno !== undefined
  return [
    {
      filename: bundle,
      function: FUNCTION_NAME.test(name) ? name : '?',
      lineno,
      colno: isBytecode ? colno + 1 : colno,
      in_app: true,
    },
  ]
}

const exceptionOf = ({ type = '', value = '', mechanism, stacktrace }: Exception): Exception => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  value: KNOWN_FAULT.exec(value)?.[0] ?? 'Message withheld',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.flatMap(frameOf) },
})

/** Built field by field, so that nothing the SDK gathers, now or in a later version, gets out. */
export function reportOf(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values
  if (!exceptions) return null
  const images = event.debug_meta?.images?.flatMap(({ type, code_file, debug_id }) => {
    const bundle = type === 'sourcemap' && bundleAt(code_file)
    return bundle ? [{ type: 'sourcemap' as const, code_file: bundle, debug_id }] : []
  })
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    environment: event.environment,
    platform: 'javascript',
    tags: { os: Platform.OS, os_version: String(Platform.Version) },
    exception: { values: exceptions.map(exceptionOf) },
    breadcrumbs: failedRequests(),
    debug_meta: { images },
  }
}
