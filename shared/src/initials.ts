/** The first letters of a name's first and last words. */
export function initialsOf(name: string) {
  const [first = '', ...rest] = name.trim().split(/\s+/)
  return [first, rest.at(-1) ?? '']
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase()
}
