import { useRef, useState } from 'react';
import { applyCpfEdit } from '../../../domain/cpfInput';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function CpfField({ value = '', onChangeText, ...props }: TextFieldProps) {
  const selectionEnd = useRef(value.length);
  // Controlled only between an edit and the selection event that follows it.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function handleChangeText(editedText: string) {
    const { text, caretIndex } = applyCpfEdit(value, editedText, selectionEnd.current);
    selectionEnd.current = caretIndex;
    setSelection(caretIndex < text.length ? { start: caretIndex, end: caretIndex } : undefined);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...props}
      inputMode="numeric"
      autoComplete="off"
      placeholder="000.000.000-00"
      value={value}
      selection={selection}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) => {
        selectionEnd.current = nativeEvent.selection.end;
        if (selection) setSelection((current) => (current === selection ? undefined : current));
      }}
    />
  );
}
