import auth from './auth.json';
import catalog from './catalog.json';
import common from './common.json';
import errors from './errors.json';

export default {
  auth,
  catalog,
  common,
  errors,
};
