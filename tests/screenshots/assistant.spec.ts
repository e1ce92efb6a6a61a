import type { FakeRecorderState } from '../../dev/fakes/fakeRecorder';
import { createAssistantUser, exhaustRequestQuota } from '../support/assistantFixtures';
import { expect, test } from '../support/browser/fixtures';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createUser, guestApi } from '../support/testApi';

async function openConversation(app: PreviewApp, recorderState: Partial<FakeRecorderState> = {}) {
  const user = await createAssistantUser();
  await user.api.post('/ai/chat', { body: { text: '帮我写一条平车工招工启事' } });
  await app.page.addInitScript((state) => (window.testRecorder = state), recorderState);
  await app.open('assistant', { user });
  await expect(app.getByText(/急招平车工/)).toBeVisible();
}

async function sendQuestion(app: PreviewApp): Promise<void> {
  await app.fillField('你的问题', '租房签约前要注意什么？');
  await app.pressControl('发送');
}

test('disclosure', async ({ app }) => {
  await app.open('assistant', { user: await createUser() });
  await expect(app.getByText('使用 AI 前请了解')).toBeVisible();
  await app.capture('disclosure');
  await app.pressControl('不同意');
  await app.capture('declined');
  await app.pressControl('查看数据说明');
  await app.pressControl('同意并使用');
  await expect(app.getByText('有什么可以帮你？')).toBeVisible();
  await app.capture('empty');
});

test('conversation', async ({ app }) => {
  await openConversation(app);
  await sendQuestion(app);
  await expect(app.getByText(/先确认三件事/)).toBeVisible();
  await app.capture('conversation');
  await app.setOnline(false);
  await app.capture('offline');
});

test('waiting for a reply', async ({ app }) => {
  await app.holdRequests('/ai/chat');
  await openConversation(app);
  await sendQuestion(app);
  await app.capture('submitting');
});

test('failed question', async ({ app }) => {
  await app.failRequests('/ai/chat', 503, 'AI 正忙，请稍后重试。本次不计次数');
  await openConversation(app);
  await sendQuestion(app);
  await expect(app.getByRole('button', '重试')).toBeVisible();
  await app.capture('send-failed');
});

test('quota used', async ({ app }) => {
  const user = await createAssistantUser();
  await exhaustRequestQuota(user);
  await app.open('assistant', { user });
  await expect(app.getByText(/剩余 0\/20/)).toBeVisible();
  await app.capture('quota-used');
});

test('recording', async ({ app, page }) => {
  await openConversation(app);
  await app.pressControl('改用语音');
  await app.capture('microphone-reason');
  await app.pressControl('继续');
  await app.capture('voice');
  await app.getByRole('button', '按住 说话').hover();
  await page.mouse.down();
  await expect(app.getByText(/0:0[3-9]/)).toBeVisible();
  await app.capture('recording');
  await page.mouse.move(195, 500, { steps: 5 });
  await expect(app.getByText('松开 取消')).toBeVisible();
  await app.capture('cancelling');
});

test('microphone denied', async ({ app }) => {
  await openConversation(app, { hasPrompted: true, grantsPermission: false });
  await app.pressControl('改用语音');
  await app.capture('microphone-denied');
});

test('loading', async ({ app }) => {
  await app.holdRequests('/ai/status');
  await app.open('assistant', { user: await createUser() });
  await expect(app.getByText('AI 助手')).toBeVisible();
  await app.capture('loading');
});

test('error', async ({ app }) => {
  await app.failRequests('/ai/status');
  await app.open('assistant', { user: await createUser() });
  await expect(app.getByRole('button', '重试')).toBeVisible();
  await app.capture('error');
});

test('not configured', async ({ app }) => {
  const config = await guestApi.get('/config');
  await app.stubRequests('/config', {
    ...config,
    features: { ...config.features, assistant: false },
  });
  await app.open('assistant', { user: await createUser() });
  await expect(app.getByText('AI 助手暂未开通')).toBeVisible();
  await app.capture('unavailable');
});

test('polish sheet', async ({ app }) => {
  await app.open('post?category=sell', { user: await createUser() });
  await app.fillField('描述', '儿童自行车16寸，带辅助轮，骑了半年，120元自提');
  await app.pressControl('AI 润色');
  await expect(app.getByText('使用 AI 前请了解')).toBeVisible();
  await app.capture('polish-disclosure');
  await app.failRequests('/ai/polish', 503, 'AI 正忙，请稍后重试。本次不计次数');
  await app.pressControl('同意并使用');
  await expect(app.getByRole('button', '重试')).toBeVisible();
  await app.capture('polish-failed');
  await app.page.unrouteAll();
  await app.pressControl('重试');
  await expect(app.getByText('欢迎来电咨询')).toBeVisible();
  await app.capture('polish-result');
});

test('voice note sheet', async ({ app }) => {
  const user = await createUser({ phone: '13800000002' });
  await user.api.post('/me/ai-consent');
  await app.failRequests('/ai/transcribe', 503, 'AI 响应超时，请重试。本次不计次数');
  await app.open('me/products/edit', { user });
  await app.pressControl('语音输入');
  await app.capture('voice-note-ready');
  await app.pressControl('开始录音');
  await expect(app.getByText(/0:0[3-9]/)).toBeVisible();
  await app.capture('voice-note-recording');
  await app.pressControl('说完了');
  await expect(app.getByRole('button', '重试')).toBeVisible();
  await app.capture('voice-note-failed');
  await user.api.delete('/me/ai-consent');
});
