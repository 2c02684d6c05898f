import { account } from './account';
import { common } from './common';
import { markets } from './markets';
import { orders } from './orders';
import { portfolio } from './portfolio';
import { trading } from './trading';
import { virtual } from './virtual';
import { watching } from './watching';

export const he = {
  ...account,
  ...common,
  ...markets,
  ...orders,
  ...portfolio,
  ...trading,
  ...virtual,
  ...watching,
};
