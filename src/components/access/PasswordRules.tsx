import { useTranslation } from 'react-i18next';
import { PASSWORD_RULES } from '../../../domain/credentials';
import { CircleCheckIcon, CircleIcon } from '../../theme/icons';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { password: string };

export function PasswordRules({ password }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" role="list">
      {PASSWORD_RULES.map(({ name, pattern }) => {
        const isMet = pattern.test(password);
        const color = isMet ? 'success' : 'neutral';
        const rule = t(`access.passwordRules.${name}`);
        return (
          <Row
            key={name}
            accessible
            role="listitem"
            aria-label={t(isMet ? 'access.ruleMet' : 'access.ruleUnmet', { rule })}
          >
            <Icon source={isMet ? CircleCheckIcon : CircleIcon} color={color} size={18} />
            <Text variant="caption" color={color}>
              {rule}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
