import { fieldErrorsOf } from '@offmarket/shared/api/errors'
import type { FastifyInstance } from 'fastify'
import type { ZodType } from 'zod'
import { invalid } from '../core/errors'

const MAX_NESTING = 16
const MAX_REPORTED_FIELDS = 50

function isNestedTooDeeply(value: unknown, depth = 1): boolean {
  if (typeof value !== 'object' || value === null) return false
  return depth > MAX_NESTING || Object.values(value).some((v) => isNestedTooDeeply(v, depth + 1))
}

/** Requests and responses pass through their endpoint's Zod schemas. */
export function useZod(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (req, text, done) => {
    if (text === '') return done(null, undefined)
    void parseJson(req, text, (error, body) => {
      if (error) done(invalid('The body is not valid JSON.'))
      else if (isNestedTooDeeply(body)) done(invalid(`Nest JSON at most ${MAX_NESTING} deep.`))
      else done(null, body)
    })
  })

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input ?? {})
    if (parsed.success) return { value: parsed.data }
    const issues = parsed.error.issues.slice(0, MAX_REPORTED_FIELDS)
    const details = fieldErrorsOf(issues.filter((issue) => issue.path.length > 0))
    return { error: invalid(issues[0]?.message ?? 'Check what you entered.', details) }
  })

  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  )
}
