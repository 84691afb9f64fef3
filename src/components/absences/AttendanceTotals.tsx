import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { absentCount: number; expectedCount: number };

/** Present + absent = expected, for the room supervisor to check against a head count. */
export function AttendanceTotals({ absentCount, expectedCount }: Props) {
  const { t } = useTranslation();
  if (absentCount > expectedCount) {
    const values = { declared: absentCount, expected: expectedCount };
    return <Notice tone="warning" message={t('absences.aboveExpected.message', values)} />;
  }
  const terms = [
    { name: 'present', count: expectedCount - absentCount, operator: '+' },
    { name: 'absent', count: absentCount, operator: '=' },
    { name: 'expected', count: expectedCount, operator: null },
  ] as const;
  return (
    <Card accessible testID="attendance-totals">
      <Row wrap style={styles.terms}>
        {terms.map(({ name, count, operator }) => (
          <Fragment key={name}>
            <Column>
              <Text variant="title" centered>
                {count}
              </Text>
              <Text variant="small" color="neutral" centered>
                {t(`absences.totals.${name}`)}
              </Text>
            </Column>
            {operator && <Text color="neutral">{operator}</Text>}
          </Fragment>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ terms: { justifyContent: 'space-evenly' } });
