import { useTranslation } from 'react-i18next';
import type { Assignment, Site } from '../../../domain/documents';
import type { WorkEntry } from '../../../domain/records';
import { WORK_REVERT_REASONS } from '../../../domain/workScan';
import { useEnqueueCommand } from '../../hooks/useCommand';
import { formatStaffName, formatWorkEntry, joinParts } from '../../i18n/format';
import { Dialog } from '../layout/Dialog';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

type Props = {
  assignment: Assignment;
  entry: WorkEntry;
  site: Site;
  onUndone?: () => void;
  onClose: () => void;
};

export function UndoDialog({ assignment, entry, site, onUndone, onClose }: Props) {
  const { t } = useTranslation();
  const revert = useEnqueueCommand(() => {
    onUndone?.();
    onClose();
  });
  const target = { assignmentId: assignment.id, actionId: entry.actionId };
  return (
    <Dialog
      title={t('team.undo.title')}
      message={joinParts([formatStaffName(t, assignment), formatWorkEntry(t, entry, site)])}
      onClose={onClose}
    >
      <ErrorNotice errorCode={revert.errorCode} />
      {WORK_REVERT_REASONS.map((reason) => (
        <Button
          key={reason}
          variant="secondary"
          label={t(`team.undo.reasons.${reason}`)}
          onPress={() =>
            revert.run(() => [{ type: 'revertWorkEntry', payload: { ...target, reason } }])
          }
        />
      ))}
    </Dialog>
  );
}
