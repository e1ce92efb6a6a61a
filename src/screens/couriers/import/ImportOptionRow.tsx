import { useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

type ImportOptionRowProps<Value> = {
  title: string;
  icon: IconName;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One fact that the moderator states about the file. */
export function ImportOptionRow<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: ImportOptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
