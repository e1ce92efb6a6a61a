import type { FakeRecorderState } from '../../dev/fakes/fakeRecorder';
import { createAssistantUser, exhaustRequestQuota } from '../support/assistantFixtures';
import { expect, test } from '../support/browser/fixtures';
import { selectText, t } from '../support/browser/language';
import type { PreviewApp } from '../support/browser/PreviewApp';
import { createStorefront } from '../support/productFixtures';
import { createUser, guestApi } from '../support/testApi';

const BUSY_MESSAGE = {
  'zh-CN': 'AI 正忙，请稍后重试。本次不计次数',
  en: 'The AI service is busy. Try again shortly; this did not count.',
};
/** From 3 seconds on, the level meter is full. */
const RECORDING_TIME = /^0:(0[3-9]|[1-5]\d)/;

async function openConversation(app: PreviewApp, recorderState: Partial<FakeRecorderState> = {}) {
  const user = await createAssistantUser();
  await user.api.post('/ai/chat', { body: { text: t('assistant:welcome.prompts.jobAd') } });
  await app.page.addInitScript((state) => (window.testRecorder = state), recorderState);
  await app.open('assistant', { user });
  await expect(app.getByText(t('assistant:chat.generatedNotice'))).toBeVisible();
}

async function sendQuestion(app: PreviewApp): Promise<void> {
  await app.fillField(t('assistant:chat.inputLabel'), '租房签约前要注意什么？');
  await app.pressControl(t('assistant:chat.send'));
}

test('disclosure', async ({ app }) => {
  await app.open('assistant', { user: await createUser() });
  await app.captureWithText(t('assistant:disclosure.title'), 'disclosure');

  await app.pressControl(t('assistant:disclosure.decline'));
  await app.captureWithText(t('assistant:declined.title'), 'declined');

  await app.pressControl(t('assistant:declined.review'));
  await app.pressControl(t('assistant:disclosure.accept'));
  await app.captureWithText(t('assistant:welcome.title'), 'empty');
});

test('conversation', async ({ app }) => {
  await openConversation(app);
  await sendQuestion(app);
  await app.captureWithText('先确认三件事', 'conversation');

  await app.pressControl(t('assistant:history.clear'));
  await app.captureWithText(t('assistant:history.clearTitle'), 'clear-history');
  await app.pressControl(t('common:actions.cancel'));

  await app.setOnline(false);
  await app.captureWithText(t('assistant:offline'), 'offline');
});

test('waiting for a reply', async ({ app }) => {
  await app.holdRequests('/ai/chat');
  await openConversation(app);
  await sendQuestion(app);
  await app.captureWithText(t('assistant:chat.thinking'), 'submitting');
});

test('failed question', async ({ app }) => {
  await app.failRequests('/ai/chat', 503, selectText(BUSY_MESSAGE));
  await openConversation(app);
  await sendQuestion(app);
  await app.captureWithText(selectText(BUSY_MESSAGE), 'send-failed');
});

test('a question over the length limit', async ({ app }) => {
  await openConversation(app);
  await app.fillField(t('assistant:chat.inputLabel'), '帮我看看这份加工合同。'.repeat(100));
  await app.captureWithText(t('assistant:chat.tooLong', { max: 1000, length: 1100 }), 'invalid');
});

test('quota used', async ({ app }) => {
  const user = await createAssistantUser();
  await exhaustRequestQuota(user);
  await app.open('assistant', { user });
  await app.captureWithText(t('assistant:chat.generatedNotice'), 'quota-used');
});

test('recording', async ({ app, page }) => {
  await openConversation(app);
  await app.pressControl(t('assistant:chat.useVoice'));
  await app.captureWithText(t('assistant:voice.permissionTitle'), 'microphone-reason');

  await app.pressControl(t('common:actions.continue'));
  await app.captureWithText(t('assistant:voice.holdToTalk'), 'voice');

  await app.getByRole('button', t('assistant:voice.holdToTalk')).hover();
  await page.mouse.down();
  await app.captureWithText(RECORDING_TIME, 'recording');

  await page.mouse.move(195, 500, { steps: 5 });
  await app.captureWithText(t('assistant:voice.releaseToCancel'), 'cancelling');
});

test('microphone denied', async ({ app }) => {
  await openConversation(app, { hasPrompted: true, grantsPermission: false });
  await app.pressControl(t('assistant:chat.useVoice'));
  await app.captureWithText(t('assistant:voice.faults.microphoneDenied'), 'microphone-denied');
});

test('loading', async ({ app }) => {
  await app.holdRequests('/ai/status');
  await app.open('assistant', { user: await createUser() });
  await app.captureWithText(t('assistant:title'), 'loading');
});

test('error', async ({ app }) => {
  await app.failRequests('/ai/status');
  await app.open('assistant', { user: await createUser() });
  await app.captureWithText(t('common:states.errorTitle'), 'error');
});

test('not configured', async ({ app }) => {
  const config = await guestApi.get('/config');
  await app.stubRequests('/config', {
    ...config,
    features: { ...config.features, assistant: false },
  });
  await app.open('assistant', { user: await createUser() });
  await app.captureWithText(t('assistant:unavailable.title'), 'unavailable');
});

test('polish sheet', async ({ app, page }) => {
  const { manager } = await createStorefront('朵朵童装 连衣裙工厂');
  await app.open('me/products/edit', { user: manager });
  await app.fillField(
    new RegExp(t('products:editor.description')),
    '女童碎花连衣裙，纯棉，90到140码，五件起批',
  );
  await app.pressControl(t('assistant:polish.action'));
  await app.captureWithText(t('assistant:disclosure.title'), 'polish-disclosure');

  await app.failRequests('/ai/polish', 503, selectText(BUSY_MESSAGE));
  await app.pressControl(t('assistant:disclosure.accept'));
  await app.captureWithText(selectText(BUSY_MESSAGE), 'polish-failed');

  await page.unrouteAll();
  await app.pressControl(t('common:actions.retry'));
  await app.captureWithText('欢迎来电咨询', 'polish-result');
});

test('voice note sheet', async ({ app }) => {
  const { manager } = await createStorefront('朵朵童装 卫衣工厂');
  await manager.api.post('/me/ai-consent');
  await app.failRequests('/ai/transcribe', 503, selectText(BUSY_MESSAGE));
  await app.open('me/products/edit', { user: manager });
  await app.pressControl(t('assistant:voiceNote.action'));
  await app.captureWithText(t('assistant:voiceNote.start'), 'voice-note-ready');

  await app.pressControl(t('assistant:voiceNote.start'));
  await app.captureWithText(RECORDING_TIME, 'voice-note-recording');

  await app.pressControl(t('assistant:voiceNote.finish'));
  await app.captureWithText(selectText(BUSY_MESSAGE), 'voice-note-failed');
});
