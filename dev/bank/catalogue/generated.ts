import { range } from 'es-toolkit';
import { addCalendarDays } from '@/domain/market/clock';
import { getCyclicItem, sampleRange } from '../random';
import { FUND_CATEGORIES } from './fund-categories';
import { createSecurity, createTaseListing, type SimulatedSecurity } from './security';

// Generated issuers are fictional: their names combine the words below.
type Word = [english: string, hebrew: string];

function parseWords(text: string): Word[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as Word);
}

const PLANTS = parseWords(`
  Almond:שקד Cypress:ברוש Carob:חרוב Olive:זית Laurel:דפנה Myrtle:הדס Acacia:שיטה Tamarisk:אשל
  Willow:ערבה Poplar:צפצפה Anemone:כלנית Cyclamen:רקפת Iris:אירוס Lupine:תורמוס Sage:מרווה
  Hyssop:אזוב Squill:חצב Crocus:כרכום Jasmine:יסמין Lavender:אזוביון Sycamore:שקמה Citron:אתרוג
  Barley:שעורה Papyrus:גומא Juniper:ערער Thyme:קורנית Fennel:שומר Clover:תלתן Lotus:לוטוס`);
const LANDFORMS = parseWords(`
  Ridge:רכס Valley:עמק Spring:מעיין Harbor:נמל Summit:פסגה Coast:חוף Plain:מישור Crater:מכתש
  Stream:נחל Dune:דיונה Cliff:מצוק Lake:אגם Bay:מפרץ Grove:חורשה Meadow:אחו Oasis:נווה Plateau:רמה
  Reef:שונית Horizon:אופק Delta:דלתא Falls:מפל Island:אי Forest:יער`);
const SECTORS = parseWords(`
  Industries:תעשיות Properties:נכסים Energy:אנרגיה Technologies:טכנולוגיות Pharma:פארמה Foods:מזון
  Finance:מימון Logistics:לוגיסטיקה Hotels:מלונות Construction:בנייה Software:תוכנה Retail:קמעונאות
  Medical:מדיקל Textiles:טקסטיל Water:מים Robotics:רובוטיקה Media:מדיה`);

const WEIGHTED_CATEGORIES = FUND_CATEGORIES.flatMap((category) =>
  range(category.weight).map(() => category),
);
const LISTINGS_PER_COMPANY = 3;
const MAKAM_COUNT = 12;

function joinWords(...words: Word[]): Word {
  return [words.map(([english]) => english).join(' '), words.map(([, hebrew]) => hebrew).join(' ')];
}

/** The word lists have coprime lengths, so 11,339 consecutive companies have distinct names. */
function createCompanyListing(seed: number, index: number, today: string): SimulatedSecurity {
  const companyIndex = Math.floor(index / LISTINGS_PER_COMPANY);
  const series = index % LISTINGS_PER_COMPANY;
  const [name, nameHe] = joinWords(
    ...[PLANTS, LANDFORMS, SECTORS].map((words) => getCyclicItem(words, companyIndex)),
  );
  const symbol = name
    .split(' ')
    .map((word) => word.slice(0, 2))
    .join('')
    .toUpperCase();
  const number = String(2_000_000 + index);
  if (series === 0)
    return createSecurity(
      createTaseListing('stock', number, symbol, name, nameHe),
      Math.exp(sampleRange(seed, index, 5, 10)),
    );

  const listing = createTaseListing(
    'bond',
    number,
    `${symbol}.B${series}`,
    `${name} Bond ${series}`,
    `${nameHe} אג״ח ${series}`,
  );
  const maturity = addCalendarDays(today, Math.floor(sampleRange(seed + 1, index, 900, 3600)));
  const couponPct = sampleRange(seed + 2, index, 2.5, 6).toFixed(2);
  return createSecurity(listing, sampleRange(seed, index, 92, 103), {
    bond: { couponPct, maturity, linkage: series === 1 ? 'cpi' : 'none' },
  });
}

function createFund(seed: number, index: number): SimulatedSecurity {
  const category =
    FUND_CATEGORIES[index] ??
    getCyclicItem(WEIGHTED_CATEGORIES, sampleRange(seed + 3, index, 0, WEIGHTED_CATEGORIES.length));
  const series = String(1 + Math.floor(index / PLANTS.length));
  const [name, nameHe] = joinWords(
    getCyclicItem(PLANTS, index),
    [series, series],
    [category.name.replace(/^Israeli Bonds - /, ''), category.nameHe.replace(' בארץ -', '')],
  );
  const number = String(5_300_000 + index);
  return createSecurity(
    createTaseListing('fund', number, number, name, nameHe),
    sampleRange(seed + 4, index, 100, 320),
    { categoryId: category.id, volatility: category.volatility },
  );
}

/** One treasury bill for each of the next twelve months, priced to yield about 4%. */
export function generateMakams(today: string): SimulatedSecurity[] {
  return range(1, MAKAM_COUNT + 1).map((month) => {
    const maturity = addCalendarDays(today, month * 30);
    const series = `${maturity.slice(5, 7)}${maturity.slice(2, 4)}`;
    const listing = createTaseListing(
      'bond',
      String(8_270_000 + month),
      `MAKAM${series}`,
      `Makam ${series}`,
      `מק״מ ${series}`,
    );
    return createSecurity(listing, 100 / (1 + (0.04 * month) / 12), {
      volatility: 0.0003,
      bond: { couponPct: '0', linkage: 'none', maturity },
    });
  });
}

export function generateSecurities(
  seed: number,
  count: number,
  today: string,
): SimulatedSecurity[] {
  const fundCount = Math.floor(count / 2);
  return [
    ...range(fundCount).map((index) => createFund(seed, index)),
    ...range(count - fundCount).map((index) => createCompanyListing(seed, index, today)),
  ];
}
