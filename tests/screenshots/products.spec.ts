import { expect, test } from '../support/browser/fixtures';
import { choosePictures } from '../support/browser/photos';
import {
  createApprovedProduct,
  createPendingProduct,
  createStorefront,
} from '../support/productFixtures';
import { createUser, guestApi } from '../support/testApi';

const PRODUCT_MANAGER_PHONE = '13800000002';
const MISSING_ID = '00000000-0000-4000-8000-000000000000';

async function findSeededStorefrontPath(): Promise<string> {
  const { items } = await guestApi.get('/listings', { query: { q: '女童裙装源头工厂' } });
  return `listings/${items[0]?.id}`;
}

test('a storefront and its product', async ({ app }) => {
  await app.open(await findSeededStorefrontPath());
  await app.pressControl(/^产品/, 'tab');
  await app.getByText('女童毛呢外套').scrollIntoViewIfNeeded();
  await app.capture('products');

  await app.pressControl(/碎花吊带连衣裙/);
  await expect(app.getByText('店里的其他产品')).toBeAttached();
  await app.capture('buyer');
  await app.getByText('连体泳衣').last().scrollIntoViewIfNeeded();
  await app.capture('scrolled');
});

test('a storefront without products', async ({ app }) => {
  const { entry } = await createStorefront('棉朵朵婴童二厂');
  await app.open(`listings/${entry.id}`);
  await app.pressControl(/^产品/, 'tab');
  await expect(app.getByText('还没有产品')).toBeVisible();
  await app.capture('no-products');
});

test('the owner’s pending product without photos', async ({ app }) => {
  const storefront = await createStorefront('小鹿童装 毛衫工厂');
  const product = await createPendingProduct(storefront, { name: '儿童圆领毛衣' });
  await app.open(`products/${product.id}`, { user: storefront.manager });
  await expect(app.getByText('正在审核')).toBeVisible();
  await app.capture('pending');
});

test('a removed product and a loading one', async ({ app }) => {
  await app.open(`products/${MISSING_ID}`);
  await expect(app.getByText('这个产品已下架')).toBeVisible();
  await app.capture('removed');

  await app.holdRequests('/products/*');
  await app.open(`products/${MISSING_ID}`);
  await expect(app.getByText('产品详情')).toBeVisible();
  await app.capture('loading');
});

test('the management list', async ({ app }) => {
  await app.open('me/products', { user: await createUser({ phone: PRODUCT_MANAGER_PHONE }) });
  await expect(app.getByText('碎花吊带连衣裙')).toBeVisible();
  await app.capture('list');

  await app.pressControl(/^未通过/);
  await expect(app.getByText('请补充面料成分')).toBeVisible();
  await app.capture('rejected');

  await app.pressControl('删除');
  await expect(app.getByText('删除这个产品')).toBeVisible();
  await app.capture('delete');
  await app.pressControl('取消');

  await app.pressControl('修改后重发');
  await expect(app.getByText('编辑产品')).toBeVisible();
  await app.capture('rejected');
});

test('the management list without data', async ({ app }) => {
  const user = await createUser({ roles: ['productManager'] });
  await app.open('me/products', { user });
  await expect(app.getByText('还没有产品')).toBeVisible();
  await app.capture('empty');

  await app.pressControl('添加产品');
  await expect(app.getByText('先开一个店铺')).toBeVisible();
  await app.capture('no-storefront');

  await app.failRequests('/me/products');
  await app.open('me/products', { user });
  await expect(app.getByText('服务暂时不可用')).toBeVisible();
  await app.capture('error');

  await app.holdRequests('/me/products');
  await app.open('me/products', { user });
  await expect(app.getByText('添加产品')).toBeVisible();
  await app.capture('loading');
});

test('a new product', async ({ app }) => {
  const storefront = await createStorefront('小鹿童装 卫衣工厂');
  await createApprovedProduct(storefront, { name: '男童加绒卫衣', priceMinFen: 2400 });
  await storefront.manager.api.post('/me/ai-consent');
  await app.open('me/products', { user: storefront.manager });
  await expect(app.getByText('男童加绒卫衣')).toBeVisible();
  await app.pressControl('添加产品');
  await expect(app.getByText('语音输入')).toBeVisible();
  await app.capture('blank');

  await app.pressControl('添加照片');
  await choosePictures(app, '从相册选择', ['t-shirt', 'coat']);
  await app.fillField('产品名称', '纯棉儿童卫衣');
  await app.pressControl('语音输入');
  await app.pressControl('开始录音');
  await expect(app.getByText(/^0:(0[2-9]|[1-5]\d)/)).toBeVisible();
  await app.capture('recording');

  await app.pressControl('说完了');
  await expect(app.getByRole('textbox', '产品介绍')).not.toBeEmpty();
  await app.pressControl('AI 润色');
  await expect(app.getByText('欢迎来电咨询')).toBeVisible();
  await app.capture('polish');

  await app.pressControl('使用这段文字');
  await app.fillField('最低价', '32');
  await app.fillField('最高价', '26');
  await app.pressControl('提交审核');
  await expect(app.getByText('不能低于最低价')).toBeVisible();
  await app.capture('invalid');

  await app.fillField('最高价', '38');
  await app.holdRequests('/products');
  await app.pressControl('提交审核');
  await app.capture('submitting');

  await app.pressControl('返回');
  await app.setOnline(false);
  await expect(app.getByText('继续写')).toBeVisible();
  await app.capture('offline-draft');
});
