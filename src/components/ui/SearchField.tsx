import { useTranslation } from 'react-i18next';
import { SearchIcon, XIcon } from '../../theme/icons';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { value: string; onChangeText: (text: string) => void };

export function SearchField({ value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.searchStaff')}
      placeholder={t('common.searchStaff')}
      labelHidden
      icon={SearchIcon}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon={XIcon}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
