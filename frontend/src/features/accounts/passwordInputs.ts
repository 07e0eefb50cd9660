import { MIN_PASSWORD_LENGTH } from '@offmarket/shared/api/accounts'

/** A field for the password that the account has. */
export const CURRENT_PASSWORD = {
  label: 'Password',
  password: true,
  autoComplete: 'current-password',
} as const

export const NEW_PASSWORD = {
  ...CURRENT_PASSWORD,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} as const
