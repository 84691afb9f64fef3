import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { title: string; detail?: string; action?: { label: string; onPress: () => void } };

/** An earlier scan, with the action that takes it back. */
export function HistoryRow({ title, detail, action }: Props) {
  return (
    <Row>
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={detail === undefined ? 2 : 1}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="neutral">
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Button
          compact
          variant="text"
          accessibilityLabel={`${action.label}: ${title}`}
          {...action}
        />
      )}
    </Row>
  );
}
