/**
 * A name as a search compares it: without accents, which people leave out, and with the plain
 * apostrophe, which an iPhone's keyboard curls.
 */
const plainName = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")

/** The words of a search, which a name must hold in any order. */
export const nameWords = (typed: string) => [
  ...new Set(plainName(typed).match(/[^\s,]+/g) ?? [typed]),
]

/** The server's search by name, for the people that a phone has at hand. */
export const matchesName = (name: string, typed: string) =>
  nameWords(typed).every((word) => plainName(name).toLowerCase().includes(word.toLowerCase()))
