import { lightTheme } from '@/constants/theme';

/** react-native-web ignores `thumbColor` on a checked switch, whereas both phones apply it. */
export function applySwitchThumbColor(): void {
  const style = document.createElement('style');
  style.textContent = `div:has(+ input[role='switch']:checked) {
    background-color: ${lightTheme.colors.onFill} !important;
  }`;
  document.head.append(style);
}
