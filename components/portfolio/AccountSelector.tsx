import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLtr } from '@/domain/money/format';
import { useOptionSheet } from '@/hooks/useOptionSheet';
import { useAccounts } from '@/hooks/usePortfolio';
import { useUserSettings } from '@/stores/user-settings';
import { TextButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function AccountSelector({
  accountId,
  isFixed = false,
}: {
  accountId: string;
  isFixed?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const showOptions = useOptionSheet();
  const getLabel = (id: string): string =>
    t('portfolio.accountNumber', {
      number: isolateLtr(accounts.find((account) => account.id === id)?.number ?? '…'),
    });
  if (isFixed || accounts.length < 2)
    return (
      <Text variant="value" tone="muted">
        {getLabel(accountId)}
      </Text>
    );

  const options = accounts.map(({ id }) => ({
    label: getLabel(id),
    onSelect: () => useUserSettings.setState({ accountId: id }),
  }));
  return (
    <TextButton
      icon="chevron-down"
      label={getLabel(accountId)}
      onPress={() => showOptions(t('portfolio.chooseAccount'), options)}
    />
  );
}
