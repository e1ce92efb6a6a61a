import { LISTING_CATEGORIES, type ListingCategory } from '@/constants/categories';

const MAX_SUGGESTION_COUNT = 2;

/** Queries that ask for a whole category, in words that its listings seldom contain. */
const CATEGORY_PATTERNS: Record<ListingCategory, RegExp> = {
  hire: /工作|招聘|招工|找活|兼职|\b(jobs?|work|hiring)\b/,
  seekJob: /求职|招人|找工人|\b(workers?|staff)\b/,
  sell: /二手|闲置|旧货|\b(second.?hand|used)\b/,
  wantBuy: /求购|回收|\bwanted\b/,
  propertyOffer: /房|出租|单间|门面|店面|\b(rooms?|rent|houses?|flats?|apartments?|property)\b/,
  propertyWant: /求租|租客|\btenants?\b/,
  service: /服务|维修|家政|\b(services?|repairs?)\b/,
  cooperation: /合作|合伙|\b(partners?|cooperation)\b/,
  kidswear: /童装|货源|\b(kidswear|clothing)\b/,
  processing: /加工|代工|\b(processing|manufacturing)\b/,
  surplus: /库存|尾货|清仓|\b(surplus|stock)\b/,
};

export function suggestCategories(query: string): ListingCategory[] {
  const normalizedQuery = query.normalize('NFKC').toLowerCase();
  return LISTING_CATEGORIES.filter((category) =>
    CATEGORY_PATTERNS[category].test(normalizedQuery),
  ).slice(0, MAX_SUGGESTION_COUNT);
}
