import { expect, test } from '../support/browser/fixtures';
import { choosePictures } from '../support/browser/photos';
import { createUser } from '../support/testApi';

test('a new listing with photos', async ({ app }) => {
  await app.open('post', { user: await createUser() });
  await expect(app.getByText('你想发布什么')).toBeVisible();
  await app.capture('categories');

  await app.pressControl('二手出售');
  await app.pressControl('添加照片');
  await choosePictures(app, '从相册选择', ['bicycle']);
  await expect(app.getByText('封面')).toBeVisible();
  await app.fillField('标题', '自行车');
  await app.fillField('描述', '儿童自行车 16 寸，带辅助轮，骑了半年。');
  await app.fillField('价格', '120');
  await app.pressControl('提交审核');
  await expect(app.getByText('草稿已保存')).toBeVisible();
  await app.capture('invalid');

  await app.fillField('标题', '儿童自行车 16 寸');
  await app.failRequests('/media');
  await app.pressControl('添加照片');
  await choosePictures(app, '从相册选择', ['toolbox']);
  await expect(app.getByRole('button', /上传失败/)).toBeVisible();
  await app.holdRequests('/media');
  await app.pressControl('添加照片');
  await choosePictures(app, '从相册选择', ['kick-scooter']);
  await expect(app.getByRole('button', /上传中/)).toBeVisible();
  await app.capture('uploading');

  await app.pressControl(/上传失败/);
  await app.capture('photo-menu');
  await app.pressControl('收起');
  await app.setOnline(false);
  await expect(app.getByText('当前没有网络')).toBeVisible();
  await app.capture('offline');
});

test('a submission that waits for its photos', async ({ app }) => {
  await app.holdRequests('/media');
  await app.open('post?category=propertyOffer', { user: await createUser() });
  await app.pressControl('添加照片');
  await choosePictures(app, '从相册选择', ['house', 'couch-and-lamp']);
  await app.fillField('标题', '童装城旁单间 带独立卫生间');
  await app.fillField('描述', '三楼朝南，有空调和热水器，押一付一。');
  await app.pressControl('提交审核');
  await expect(app.getByText('照片传完就提交')).toBeVisible();
  await app.capture('waiting-for-uploads');
});

test('a job, its submission and its draft', async ({ app, page }) => {
  await app.holdRequests('/listings');
  await app.open('post?category=hire', { user: await createUser() });
  await expect(app.getByText('提交审核')).toBeVisible();
  await app.capture('job');

  await app.fillField('标题', '招熟练平车工 5 名');
  await app.fillField('描述', '做童装卫衣，货源稳定，工资月结。');
  await app.fillField('薪资', '7000');
  await app.fillField('最高', '9000');
  await app.pressControl('提交审核');
  await app.capture('submitting');

  await page.goto(new URL('/my-posts', page.url()).href);
  await expect(app.getByText('继续写')).toBeVisible();
  await app.capture('draft');
});

test('editing a rejected listing', async ({ app }) => {
  await app.open('my-posts', { user: await createUser({ phone: '13800000001' }) });
  await app.pressControl('修改后重发');
  await expect(app.getByText('提交审核')).toBeVisible();
  await app.capture('rejected');
});
