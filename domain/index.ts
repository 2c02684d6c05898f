export { parseNumberInput } from './money/number-input';
export { computeOptionValue as optionValue } from './options/black-scholes';
export { buildPosition } from './portfolio/position';
export { createSecuritySearch } from './search/security-search';
