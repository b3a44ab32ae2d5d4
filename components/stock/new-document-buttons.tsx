import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';

import { MOVEMENT_ICONS } from './stock-icons';

export function NewDocumentButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      {(['sale', 'purchase'] as const).map((kind) => (
        <Button
          key={kind}
          fill
          variant="tonal"
          icon={MOVEMENT_ICONS[kind]}
          label={t(`stock.documents.newTitle.${kind}`)}
          onPress={() => navigation.navigate('DocumentEditor', { kind })}
        />
      ))}
    </Row>
  );
}
