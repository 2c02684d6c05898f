import Papa from 'papaparse';

/** Excel reads a file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Matches text that a spreadsheet would evaluate; a plain negative number does not match. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

export function buildCsv(header: string[], rows: (string | null)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
