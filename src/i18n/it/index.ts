import auth from './auth.json';
import catalog from './catalog.json';
import chart from './chart.json';
import common from './common.json';
import errors from './errors.json';
import outbox from './outbox.json';
import price from './price.json';
import search from './search.json';
import vault from './vault.json';

export default {
  auth,
  catalog,
  chart,
  common,
  errors,
  outbox,
  price,
  search,
  vault,
};
