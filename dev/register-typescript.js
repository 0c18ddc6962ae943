// Runs server and dev code from source. SWC emits the decorator metadata that NestJS needs.
const path = require('node:path');
const {
  readDefaultTsConfig,
} = require('@swc-node/register/read-default-tsconfig');
const { register } = require('@swc-node/register/register');

register(readDefaultTsConfig(path.join(__dirname, '../server/tsconfig.json')));
