import { useTranslation } from 'react-i18next';

import { ExplanationCard } from '@/components/ui/ExplanationCard';

const TOPICS = [
  { name: 'sent', icon: 'paper-plane', hue: 'violet' },
  { name: 'withheld', icon: 'shield-checkmark', hue: 'green' },
  { name: 'stored', icon: 'time', hue: 'blue' },
  { name: 'choice', icon: 'hand-left', hue: 'amber' },
] as const;

/** States what the AI features send to the provider. */
export function Disclosure() {
  const { t } = useTranslation('assistant');
  return (
    <ExplanationCard
      items={TOPICS.map(({ name, ...tile }) => ({
        ...tile,
        title: t(`disclosure.${name}.title`),
        message: t(`disclosure.${name}.text`),
      }))}
    />
  );
}
