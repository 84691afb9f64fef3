import { expect, test } from 'vitest';
import { applyCpfEdit } from './cpfInput';

// `|` marks the caret, or the end of the selection.
test.each([
  ['typing at the end', '529|', '5299', '529.9|'],
  ['deleting at the end', '529.9|', '529.', '529|'],
  ['pasting with other punctuation', '|', 'CPF: 529 982 247/25', '529.982.247-25|'],
  ['pasting over a full selection', '012.345.678-90|', '529.982.247-25 ', '529.982.247-25|'],
  [
    'pasting the same digits with one separator fewer',
    '529.982.247-25|',
    '529982.247-25',
    '529.982.247-25|',
  ],
  ['typing in the middle', '52|9.822', '5299.822', '529|.982.2'],
  ['typing among equal digits', '10|0.0', '1000.0', '100|.00'],
  ['deleting in the middle', '529.98|2.247-25', '529.92.247-25', '529.9|22.472-5'],
  ['deleting a separator', '529.|982', '529982', '52|9.82'],
  ['typing into a full field', '529.9|82.247-25', '529.9182.247-25', '529.9|82.247-25'],
])('applyCpfEdit handles %s', (_, previous, editedText, expected) => {
  const { text, caretIndex } = applyCpfEdit(
    previous.replace('|', ''),
    editedText,
    previous.indexOf('|'),
  );
  expect(`${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`).toBe(expected);
});
