import * as z from 'zod'
import { email, requiredText, text, timestamp } from '../fields'
import { defineEndpoint } from './endpoint'
import { displayNameField, investorSchema, sellerSchema, sellerTypeField } from './people'

export const MIN_PASSWORD_LENGTH = 8
export const MAIL_LINK_MINUTES = 15

const TOO_SHORT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`
const TOO_LONG = 'Use at most 200 characters.'

const newPasswordField = z.string(TOO_SHORT).min(MIN_PASSWORD_LENGTH, TOO_SHORT).max(200, TOO_LONG)
const passwordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, TOO_LONG)
const tokenField = z.string('The token is missing.').min(1, 'The token is missing.').max(500)

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() })
export type Tokens = z.infer<typeof tokensSchema>

const sellerSessionSchema = tokensSchema.extend({ seller: sellerSchema })
export type SellerSession = z.infer<typeof sellerSessionSchema>

const open = { method: 'POST', caller: 'public', subject: 'account' } as const
const asSeller = { caller: 'seller', subject: 'account' } as const
const asInvestor = { caller: 'investor', subject: 'account' } as const

export const signUp = defineEndpoint({
  ...open,
  path: '/auth/sign-up',
  summary: 'Create a seller account. A confirmation is mailed, but not waited for.',
  body: z.object({
    email,
    password: newPasswordField,
    displayName: displayNameField,
    sellerType: sellerTypeField,
    city: requiredText(60, 'Enter your city.'),
  }),
  response: sellerSessionSchema,
})

export const signIn = defineEndpoint({
  ...open,
  path: '/auth/sign-in',
  summary: 'Sign in with a password. A wrong one gets 401, with `details.password`.',
  body: z.object({ email, password: passwordField }),
  response: sellerSessionSchema,
})

export const requestSignInLink = defineEndpoint({
  ...open,
  path: '/auth/link',
  summary: 'Mail a link to /sign-in-link#token=…. Known and unknown addresses answer alike.',
  body: z.object({ email, purpose: z.enum(['sign_in', 'reset']).default('sign_in') }),
})

export const confirmSignInLink = defineEndpoint({
  ...open,
  path: '/auth/link/confirm',
  summary:
    'Spend a mailed link. If the address was never confirmed, the password and other sign-ins ' +
    "end, unless this is the confirmation link (?for=confirm) and comes with the account's " +
    'password or the refresh token of one of its sign-ins.',
  body: z.object({
    token: tokenField,
    password: passwordField.optional(),
    refreshToken: tokenField.optional(),
  }),
  response: sellerSessionSchema.extend({ mustSetPassword: z.boolean() }),
})

export const refreshSession = defineEndpoint({
  ...open,
  path: '/auth/refresh',
  summary: "Renew a seller's or investor's tokens. A repeat gets the same pair. 401: signed out.",
  body: z.object({ refreshToken: tokenField }),
  response: tokensSchema,
})

export const signOut = defineEndpoint({
  ...open,
  path: '/auth/sign-out',
  summary:
    "End the seller's or investor's sign-in that the bearer or refresh token belongs to. The token's SHA-256 in hex also does.",
  body: z.object({
    refreshToken: tokenField.optional(),
    refreshTokenSha256: z.hash('sha256', { error: 'Give 64 hexadecimal digits.' }).optional(),
  }),
})

export const setPassword = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/auth/password',
  summary:
    'Set the password and end other sign-ins. Just after a link sign-in the current one is not needed.',
  body: z.object({ password: newPasswordField, currentPassword: passwordField.optional() }),
})

export const changeEmail = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/auth/email',
  summary: 'Correct an address that is not confirmed yet.',
  body: z.object({ email, password: passwordField }),
  response: sellerSchema,
})

export const resendConfirmation = defineEndpoint({
  ...asSeller,
  method: 'POST',
  path: '/auth/email/resend',
  summary: 'Mail the confirmation link again.',
})

export const getMe = defineEndpoint({
  ...asSeller,
  method: 'GET',
  path: '/me',
  summary: 'The signed-in seller.',
  response: sellerSchema,
})

export const deleteAccount = defineEndpoint({
  ...asSeller,
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account. Investors keep their messages, from "Deleted seller".',
  body: z.object({ password: passwordField }),
})

export const VERIFICATION_STATES = ['none', 'pending', 'verified', 'declined', 'removed'] as const

/** The signed-in investor's own record. */
export const investorAccountSchema = investorSchema.extend({
  email: z.string(),
  verification: z.enum(VERIFICATION_STATES),
  company: z.string().nullable(),
  phone: z.string().nullable(),
  note: z.string().nullable(),
  requestedAt: timestamp.nullable(),
  /** The page they came by while not verified, to open once they are. */
  returnTo: z.string().nullable(),
  mailUnreadMessages: z.boolean(),
  mailNewListings: z.boolean(),
})
export type InvestorAccount = z.infer<typeof investorAccountSchema>

const investorSessionSchema = tokensSchema.extend({
  investor: investorAccountSchema,
  /** The path given when this link was asked for. */
  returnTo: z.string().nullable(),
})

export const returnPathField = z
  .string()
  .max(300)
  .regex(/^\/(i|buyer)(\/[\w-]+)*\/?$/, 'Give a path of the buyer page, like /i/abc.')

export const requestInvestorLink = defineEndpoint({
  ...open,
  path: '/investor/auth/link',
  summary: 'Mail a link to /buyer/sign-in#token=…. The name is used only for a new investor.',
  body: z.object({ email, displayName: displayNameField, returnTo: returnPathField.optional() }),
})

export const confirmInvestorLink = defineEndpoint({
  ...open,
  path: '/investor/auth/link/confirm',
  summary: 'Spend a mailed link. The first one creates the investor, unverified.',
  body: z.object({ token: tokenField }),
  response: investorSessionSchema,
})

export const getInvestorMe = defineEndpoint({
  ...asInvestor,
  method: 'GET',
  path: '/investor/me',
  summary: 'The signed-in investor, verified or not.',
  response: investorAccountSchema,
})

export const updateInvestorMe = defineEndpoint({
  ...asInvestor,
  method: 'PATCH',
  path: '/investor/me',
  summary: 'Change the mail switches or the remembered page; before verification, also the name.',
  body: z
    .object({
      displayName: displayNameField,
      mailUnreadMessages: z.boolean(),
      mailNewListings: z.boolean(),
      returnTo: returnPathField.nullable(),
    })
    .partial(),
  response: investorAccountSchema,
})

const BAD_PHONE = 'Enter a phone number that the operator can call.'

export const requestVerification = defineEndpoint({
  ...asInvestor,
  method: 'POST',
  path: '/investor/verification',
  summary: 'Ask the operator for verification, or ask again.',
  body: z.object({
    company: requiredText(120, 'Enter your company, or your own name if you buy as a person.'),
    phone: requiredText(40, BAD_PHONE).refine((typed) => /(\d\D*){7}/.test(typed), BAD_PHONE),
    note: text(1000).default(''),
  }),
  response: investorAccountSchema,
})
