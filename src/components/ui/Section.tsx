import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card, Divider } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

type Props = { title: string; children: ReactNode };

export function SectionHeader({ title }: Pick<Props, 'title'>) {
  return (
    <Text variant="smallStrong" color="neutral" headingLevel={2} style={styles.title}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: Props) {
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

/** A section whose children are rows of one card, separated by dividers. */
export function ListSection({ title, children }: Props) {
  return (
    <Section title={title}>
      <Card style={styles.list}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', letterSpacing: 0.5 },
  list: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.gap },
});
