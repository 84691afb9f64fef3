import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SHIFTS, type Shift } from '../../../domain/fields';
import { ScanLineIcon } from '../../theme/icons';
import { Select } from '../layout/Select';
import { Button } from '../ui/Button';

type Props = { siteId: string; shift: Shift | 'all' };

/** Asks for the shift first when the list shows both, since one badge can serve the two. */
export const ContinuousScanButton = memo(function ContinuousScanButton({ siteId, shift }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReader = (readerShift: Shift) =>
    navigation.navigate('TeamReader', { siteId, shift: readerShift });
  return (
    <Select
      label={t('team.chooseShift')}
      options={SHIFTS.map((value) => ({ value, label: t(`common.shifts.${value}`) }))}
      onChange={openReader}
    >
      {(openSelect) => (
        <Button
          icon={ScanLineIcon}
          label={t('team.scanContinuously')}
          onPress={shift === 'all' ? openSelect : () => openReader(shift)}
        />
      )}
    </Select>
  );
});
