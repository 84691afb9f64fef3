import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../../../domain/schedule';
import { useLocale } from '../../hooks/useLocale';
import type { SiteSelection } from '../../hooks/useSiteSelection';
import { formatEventDate, joinParts } from '../../i18n/format';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { InlineSelect } from './Select';

function formatSite({ event, site }: ScheduleItem): string {
  return joinParts([event.title, site.school]);
}

type Props = { title: string; selection: SiteSelection };

/** A tab's title over its event and site, which can be changed when the user has several. */
export function SiteHeader({ title, selection: { current, options, selectSite } }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Column>
      <Text variant="title" headingLevel={1}>
        {title}
      </Text>
      {options.length > 1 ? (
        <InlineSelect
          label={t('common.eventAndSite')}
          options={options.map((item) => ({
            value: item.site.id,
            label: formatSite(item),
            description: formatEventDate(item.event.date, locale),
          }))}
          value={current?.site.id}
          onChange={selectSite}
        />
      ) : (
        current && (
          <Text variant="caption" color="neutral" numberOfLines={2}>
            {formatSite(current)}
          </Text>
        )
      )}
    </Column>
  );
}
