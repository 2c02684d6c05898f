/** Stroked paths of the mark, in a 100 × 100 box. */
export const MARK_PATHS = {
  gate: 'M27 76V46a23 23 0 0 1 46 0v30',
  line: 'M38.5 66l8-9 6 5 9-13',
};
