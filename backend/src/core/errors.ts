import { ApiError, type FieldErrors } from '@offmarket/shared/api/errors'

/** Input that breaks a rule. `details` puts each message beside its field. */
export const invalid = (message: string, details?: FieldErrors) =>
  new ApiError(400, 'invalid', message, details)

export const invalidField = (field: string, message: string) =>
  invalid(message, { [field]: message })

export const unauthorized = (message = 'Sign in to continue.') =>
  new ApiError(401, 'unauthorized', message)

export const forbidden = (code: string, message: string) => new ApiError(403, code, message)

/** Also the answer for whatever the caller may not see, so that the two cannot be told apart. */
export const notFound = (thing: string) =>
  new ApiError(404, 'not_found', `This ${thing} is not available.`)

/** A request that the record's present state does not allow. */
export const conflict = (code: string, message: string, details?: FieldErrors) =>
  new ApiError(409, code, message, details)

export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row == null) throw notFound(thing)
  return row
}
