import alerts from './alerts.json';
import auth from './auth.json';
import card from './card.json';
import catalog from './catalog.json';
import chart from './chart.json';
import common from './common.json';
import errors from './errors.json';
import feed from './feed.json';
import home from './home.json';
import imports from './imports.json';
import insights from './insights.json';
import item from './item.json';
import outbox from './outbox.json';
import paywall from './paywall.json';
import price from './price.json';
import profile from './profile.json';
import scan from './scan.json';
import search from './search.json';
import settings from './settings.json';
import vault from './vault.json';

export default {
  alerts,
  auth,
  card,
  catalog,
  chart,
  common,
  errors,
  feed,
  home,
  imports,
  insights,
  item,
  outbox,
  paywall,
  price,
  profile,
  scan,
  search,
  settings,
  vault,
};
