export const WIRING_CAUTION =
  'This looks like payment instructions. Before sending money, confirm them by calling the ' +
  'title company on a number you already trust.'

const BANK_TERMS =
  /\b(?:(?:wire|wiring|ach|bank|banking|payment)\s+(?:transfer\s+)?(?:instructions?|details|info|information)|routing\s*(?:number|num|no\b|#)|aba\s*(?:number|routing|#)|iban\b|(?:swift|bic)\s+code)/i

const MONEY = String.raw`(?:\$\s?\d|\d+\s?k\b|(?:funds|money|deposit|emd|earnest|payment|fee|balance)\b)`

// "Wire" is also what a house has, so it counts only as something done to money.
const SEND_MONEY = new RegExp(
  String.raw`\b(?:wire|zelle|venmo|wiring(?=\s+[a-z]))\s+(?:(?:me|us|the|your|my|our|over|full|a)\s+){0,3}${MONEY}` +
    String.raw`|\b(?:by|via)\s+(?:wire|zelle|western\s+union)\b|\bwire\s+(?:transfer|it\s+to|to\s+(?:this|my|our)\b)`,
  'i',
)

const LABELLED_NUMBER = /\b(?:account|acct|a\/c|routing|rtn|aba)\b[^\d\n]{0,20}\d(?:[ -]?\d){6,}/i

/** Whether a message should carry `WIRING_CAUTION` for its reader. */
export function looksLikeWiring(body: string): boolean {
  const plain = body.normalize('NFKC').replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
  return [BANK_TERMS, SEND_MONEY, LABELLED_NUMBER].some((pattern) => pattern.test(plain))
}
