import { useSession } from '@/state/session';

const CODE_REQUEST_PATTERN = /\/(auth\/code|phone-change\/codes)$/;
const BANNER_DURATION_MS = 30_000;

async function describeLastCode(apiUrl: string, phone: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/sms?phone=${phone}`);
  if (!response.ok) return '';
  const { code } = (await response.json()) as { code: string };
  return `SMS to ${phone}: ${code}`;
}

async function showBanner(apiUrl: string): Promise<void> {
  const phoneInput = document.querySelector<HTMLInputElement>('input[autocomplete="tel"]');
  const typedPhone = phoneInput?.value.normalize('NFKC').replace(/\D/g, '').slice(-11);
  const phones = [useSession.getState().user?.phone, typedPhone].flatMap((phone) => phone ?? []);
  const lines = await Promise.all(phones.map((phone) => describeLastCode(apiUrl, phone)));

  const banner = document.createElement('pre');
  banner.textContent = lines.join('\n').trim();
  banner.style.cssText =
    'position:fixed;top:0;right:0;margin:8px;padding:8px;border-radius:8px;' +
    'background:CanvasText;color:Canvas;pointer-events:none';
  if (banner.textContent) document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Stands in for the phone's SMS notification: shows each code that the fake gateway received. */
export function showSentCodes(apiUrl: string): void {
  new PerformanceObserver((list) => {
    const isCodeSent = list.getEntries().some(({ name }) => CODE_REQUEST_PATTERN.test(name));
    if (isCodeSent) void showBanner(apiUrl);
  }).observe({ type: 'resource' });
}
