import { use, useImperativeHandle, useRef } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { FieldScrollerContext } from './useFieldScrolling';

/** `name` must refer to a field of type `Value`. */
export type FormFieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
};

/**
 * Subscribes a component to one field. react-hook-form focuses the first invalid field on submit;
 * here that scrolls `containerRef` into view and focuses `inputRef`, if it is attached.
 */
export function useFormField<Values extends FieldValues, Output, Value>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, Value>,
) {
  const { field, fieldState } = useController({ control, name });
  const fieldScroller = use(FieldScrollerContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const { ref, value, onChange, onBlur } = field;

  useImperativeHandle(ref, () => ({
    focus() {
      fieldScroller?.scrollToField(containerRef.current);
      inputRef.current?.focus();
    },
  }));

  return {
    value: value as Value,
    onChange,
    onFocus: () => fieldScroller?.setFocusedField(containerRef.current),
    onBlur() {
      fieldScroller?.setFocusedField(null);
      onBlur();
    },
    error: fieldState.error?.message,
    containerRef,
    inputRef,
  };
}
