import { tokenize } from 'linkifyjs'

export interface TextPart {
  text: string
  href?: string
}

/** Anything else, such as `file:`, could make the device do more than open a page or a mail. */
const OPENABLE = /^(https?|mailto):/i

/** A message's text in order, with its web and e-mail addresses picked out. */
export function splitLinks(body: string): TextPart[] {
  const parts: TextPart[] = []
  for (const token of tokenize(body)) {
    const text = token.toString()
    const href = token.isLink ? token.toHref('https') : ''
    const last = parts.at(-1)
    if (OPENABLE.test(href)) parts.push({ text, href })
    else if (last && !last.href) last.text += text
    else parts.push({ text })
  }
  return parts
}
