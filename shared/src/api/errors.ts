import * as z from 'zod'

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** One message for each field at fault, keyed by the field's dotted path. */
    details: z.record(z.string(), z.string()),
  }),
})

export type ErrorBody = z.infer<typeof errorBodySchema>
export type FieldErrors = ErrorBody['error']['details']

/** A refusal as the server throws it and as a client receives it. Status 0 means no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: FieldErrors = {},
  ) {
    super(message)
    this.name = 'ApiError'
  }

  /** Whether the same request may succeed later. */
  get retryable(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500
  }
}

/** The first complaint about each field. */
export function fieldErrorsOf(issues: readonly { path: PropertyKey[]; message: string }[]) {
  const entries = issues.map((issue) => [issue.path.map(String).join('.'), issue.message] as const)
  return Object.fromEntries(entries.reverse()) as FieldErrors
}
