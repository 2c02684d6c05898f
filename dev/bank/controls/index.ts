import * as customerControls from './customer-controls';
import * as faultControls from './fault-controls';
import * as marketControls from './market-controls';
import * as orderControls from './order-controls';

/** Served to the control page and to tests at POST /controls/{name}. */
export const controls = {
  ...marketControls,
  ...orderControls,
  ...customerControls,
  ...faultControls,
};
