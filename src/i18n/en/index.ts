import { account } from './account';
import { auth } from './auth';
import { backup } from './backup';
import { checkout } from './checkout';
import { common } from './common';
import { contacts } from './contacts';
import { dataTransfer } from './dataTransfer';
import { documents } from './documents';
import { editor } from './editor';
import { errors } from './errors';
import { funds } from './funds';
import { goods } from './goods';
import { home } from './home';
import { ledger } from './ledger';
import { members } from './members';
import { more } from './more';
import { planning } from './planning';
import { printing } from './printing';
import { reports } from './reports';
import { search } from './search';
import { settings } from './settings';
import { stock } from './stock';
import { storefront } from './storefront';
import { sync } from './sync';

export const en = {
  account,
  auth,
  backup,
  checkout,
  common,
  contacts,
  dataTransfer,
  documents,
  editor,
  errors,
  funds,
  goods,
  home,
  ledger,
  members,
  more,
  planning,
  printing,
  reports,
  search,
  settings,
  stock,
  storefront,
  sync,
};
