/** Accents, niqqud, cantillation and direction marks. Maqaf (U+05BE) separates words. */
const IGNORED_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7]|[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const INNER_PUNCTUATION = /['"`׳״‘’“”„′″.]/g;
const TOKEN = /[a-z]+|[א-ת]+|\d+/g;
const FINAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

/** The same physical keys on the US and the standard Israeli layouts. */
const LATIN_KEYS = 'qwertyuiopasdfghjkl;zxcvbnm,.';
const HEBREW_KEYS = "/'קראטוןםפשדגכעיחלךףזסבהנמצתץ";

/** Splits text into comparable words; letters and digits separate, so "ta35" equals "TA-35". */
export function tokenise(text: string): string[] {
  const normalised = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(INNER_PUNCTUATION, '')
    .replace(/[ךםןףץ]/g, (letter) => FINAL_LETTERS[letter] ?? letter);
  return normalised.match(TOKEN) ?? [];
}

/** Returns what the same keystrokes would have typed on the other keyboard layout. */
export function switchKeyboardLayout(text: string): string {
  const [source, target] = /[א-ת]/.test(text)
    ? [HEBREW_KEYS, LATIN_KEYS]
    : [LATIN_KEYS, HEBREW_KEYS];
  return [...text.toLowerCase()]
    .map((character) => target[source.indexOf(character)] ?? character)
    .join('');
}
