/**
 * A name as a search compares it: without accents, which people leave out, and with the plain
 * apostrophe, which an iPhone's keyboard curls.
 */
export const plainName = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")

/** The server's search by name, for the people that a phone has at hand. */
export const matchesName = (name: string, typed: string) =>
  plainName(name).toLowerCase().includes(plainName(typed).toLowerCase())
