import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';

interface CallButtonProps {
  phones: string[];
  fill?: boolean;
}

/** Asks which number to call when `phones` has several, and renders nothing when it is empty. */
export function CallButton({ phones, fill }: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const { formatPhone } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstPhone] = phones;
  if (!firstPhone) return null;

  function callPhone(phone: string): void {
    systemActions
      .openUrl(`tel:${phone}`)
      .catch(() => showSnackbar({ text: t('clients.card.cannotCall') }));
  }

  return (
    <>
      <Button
        fill={fill}
        variant="tonal"
        icon="phone-outline"
        label={t('clients.card.call')}
        onPress={() => (phones.length > 1 ? setIsSheetOpen(true) : callPhone(firstPhone))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('clients.card.call')}
          options={phones.map((value) => ({
            value,
            label: formatPhone(value),
            icon: 'phone-outline',
          }))}
          onSelect={callPhone}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
