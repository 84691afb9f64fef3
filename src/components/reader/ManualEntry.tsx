import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

type Props = { autoFocus: boolean; onSubmit: (text: string) => void };

/** Enter submits and keeps the focus, so a scanner that acts as a keyboard works too. */
export function ManualEntry({ autoFocus, onSubmit }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function submitText(submittedText: string) {
    setText('');
    if (submittedText.trim() !== '') onSubmit(submittedText);
  }

  return (
    <TextField
      label={t('reader.manualLabel')}
      placeholder={t('reader.manualPlaceholder')}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="send"
      // react-native-web does not implement `submitBehavior`, which replaces this prop.
      blurOnSubmit={false}
      value={text}
      onChangeText={setText}
      onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      accessory={
        <Button
          compact
          variant="text"
          label={t('reader.confirm')}
          onPress={() => submitText(text)}
        />
      }
    />
  );
}
