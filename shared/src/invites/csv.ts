import Papa from 'papaparse'

// A spreadsheet runs a cell that starts like this, in some programs even after spaces.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/

/** The byte-order mark makes Excel read it as UTF-8. Quotes keep a semicolon from splitting a cell. */
export const toSpreadsheet = (header: string[], rows: string[][]) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse([header, ...rows], { quotes: true, escapeFormulae: FORMULA_START }) +
  '\r\n'
