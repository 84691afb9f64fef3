import { useTranslation } from 'react-i18next';
import { isEventToday, type ScheduleItem } from '../../../domain/schedule';
import { useLocale } from '../../hooks/useLocale';
import { formatEventDate, joinParts } from '../../i18n/format';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { AssignmentCard } from './AssignmentCard';

type Props = { items: readonly ScheduleItem[]; now: string };

/** Assignment cards under a header for each day. The first that has not ended is highlighted. */
export function ScheduleList({ items, now }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const nextItem = items.find(({ window }) => now <= window.closesAt);
  const dates = [...new Set(items.map(({ event }) => event.date))];

  return dates.map((date) => {
    const dayItems = items.filter(({ event }) => event.date === date);
    const isToday = dayItems.some((item) => isEventToday(item, now));
    return (
      <Section
        key={date}
        title={joinParts([isToday && t('assignments.today'), formatEventDate(date, locale)])}
      >
        <Column gap="gap">
          {dayItems.map((item) => (
            <AssignmentCard key={item.assignment.id} item={item} highlighted={item === nextItem} />
          ))}
        </Column>
      </Section>
    );
  });
}
