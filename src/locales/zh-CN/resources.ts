import { account } from './account';
import { app } from './app';
import { assistant } from './assistant';
import { common } from './common';
import { consoles } from './consoles';
import { couriers } from './couriers';
import { food } from './food';
import { inbox } from './inbox';
import { listings } from './listings';
import { map } from './map';
import { media } from './media';
import { moderation } from './moderation';
import { news } from './news';
import { products } from './products';

export const zhCN = {
  account,
  app,
  assistant,
  common,
  consoles,
  couriers,
  food,
  inbox,
  listings,
  map,
  media,
  moderation,
  news,
  products,
};
