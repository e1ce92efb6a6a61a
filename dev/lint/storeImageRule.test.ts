import { RuleTester } from 'eslint';

import storeImageRule from './storeImageRule';

const ruleTester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

ruleTester.run('store-image', storeImageRule, {
  valid: [
    '<StoreImage url={store.imageUrl} />',
    '<RemoteImage url={menuItem.imageUrl} />',
    '<RemoteImage url={store.licenseImageUrl} />',
  ],
  invalid: [
    { code: '<RemoteImage url={store.imageUrl} />', errors: [{ messageId: 'genericImage' }] },
    { code: '<ImageGrid urls={[order.storeImageUrl]} />', errors: [{ messageId: 'genericImage' }] },
  ],
});
