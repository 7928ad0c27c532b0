import admin from './admin.json';
import alerts from './alerts.json';
import auth from './auth.json';
import claims from './claims.json';
import commands from './commands.json';
import common from './common.json';
import domain from './domain.json';
import errors from './errors.json';
import live from './live.json';
import orders from './orders.json';
import pairing from './pairing.json';
import password from './password.json';
import scan from './scan.json';
import settings from './settings.json';
import shell from './shell.json';
import summary from './summary.json';

export const shared = { common, domain, errors };

export const phone = {
  admin,
  alerts,
  auth,
  claims,
  commands,
  live,
  orders,
  pairing,
  password,
  scan,
  settings,
  shell,
  summary,
};
