const words = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)

const oneOf = (list: string) => new RegExp(`^(${list.replaceAll(' ', '|')})$`)

const DIRECTION = oneOf('n s e w ne nw se sw (north|south)(east|west)? east west')
const UNIT = oneOf('apt apartment unit suite ste lot floor fl')
const KIND = oneOf(
  'st street ave av avenue rd road dr drive ln lane blvd boulevard ct court pl place way ter ' +
    'terrace cir circle hwy highway pkwy parkway trl trail sq square loop pike alley',
)
const PLACING = oneOf('on at off along')

/** "1208 N. Oak Hill St., Apt 4" is number 1208 of "oak hill". */
function streetOf(addressLine: string) {
  const all = words(addressLine)
  const numberAt = all.findIndex(
    (word, at) => /^\d+[a-z]?$/.test(word) && !UNIT.test(all[at - 1] ?? ''),
  )
  const leads = numberAt === 0 || (numberAt > 0 && UNIT.test(all[0] ?? ''))
  const rest = leads ? all.slice(numberAt + 1) : all
  const [first = '', second] = rest
  const name = DIRECTION.test(first) && second && !KIND.test(second) ? rest.slice(1) : rest
  const end = name.findIndex(
    (word, at) => at > 0 && (KIND.test(word) || UNIT.test(word) || /^\d+$/.test(word)),
  )
  return { number: all[numberAt], name: end < 0 ? name : name.slice(0, end) }
}

/**
 * Whether text names the address's street. The name alone is not enough, since "oak floors" gives
 * nothing away: it must come with the number, a word like "Street", or after "on".
 */
export function namesStreet(text: string, addressLine: string): boolean {
  const { number, name } = streetOf(addressLine)
  if (name.length === 0) return false
  const said = words(text)
  return said.some((_, at) => {
    if (!name.every((word, offset) => said[at + offset] === word)) return false
    const before = said[DIRECTION.test(said[at - 1] ?? '') ? at - 2 : at - 1] ?? ''
    const after = said[at + name.length] ?? ''
    return before === number || after === number || KIND.test(after) || PLACING.test(before)
  })
}
