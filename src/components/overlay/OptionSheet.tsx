import { useRef } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';

import { Sheet } from './Sheet';

export type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
};

type OptionSheetProps<Value> = {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  /** Called after the sheet has closed, so it may open another sheet or a system picker. */
  onSelect: (value: Value) => void;
};

/** A menu of actions, or a single choice when `selectedValue` is given. */
export function OptionSheet<Value>({
  visible,
  onClose,
  title,
  message,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>) {
  const chosenOption = useRef<SheetOption<Value>>(null);

  function chooseOption(option: SheetOption<Value>) {
    chosenOption.current = option;
    onClose();
  }

  function reportChoice() {
    const option = chosenOption.current;
    chosenOption.current = null;
    if (option) onSelect(option.value);
  }

  return (
    <Sheet visible={visible} onClose={onClose} onClosed={reportChoice} title={title}>
      {message ? (
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      ) : null}
      <ListSection>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            destructive={option.destructive}
            disabled={option.disabled}
            showChevron={false}
            selected={selectedValue === undefined ? undefined : option.value === selectedValue}
            trailing={option.value === selectedValue && <Icon name="checkmark" color="accent" />}
            onPress={() => chooseOption(option)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
