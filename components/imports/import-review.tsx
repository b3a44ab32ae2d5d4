import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { NoResults } from '@/components/ui/no-results';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { GroupLabel } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { useImportClients } from '@/hooks/imports/use-import-clients';
import { useImportSelection } from '@/hooks/imports/use-import-selection';
import { useProfile } from '@/hooks/use-profile';
import type { ContactSource } from '@/lib/db/schema/contacts';
import { filterCandidates, type ImportCandidate } from '@/lib/imports/candidates';

import { CandidateRow } from './candidate-row';
import { ImportProgress } from './import-progress';

interface ImportReviewProps {
  title: string;
  source?: ContactSource;
  candidates: ImportCandidate[];
  reloadCandidates: () => Promise<unknown>;
  /** Shown above the candidates. */
  children: ReactNode;
}

/** The screen on which the owner chooses the candidates to save. */
export function ImportReview({
  title,
  source,
  candidates,
  reloadCandidates,
  children,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useProfile();
  const [query, setQuery] = useState('');
  const { isSelected, setSelected } = useImportSelection();
  const { progress, startImport } = useImportClients(source, reloadCandidates);
  const visibleCandidates = filterCandidates(candidates, useDeferredValue(query), region);
  const newCandidates = visibleCandidates.filter(({ status }) => status === 'new');
  const selectedCandidates = candidates.filter(isSelected);
  const isAllSelected = newCandidates.every(isSelected) && visibleCandidates.some(isSelected);

  if (progress) {
    return (
      <Screen title={title}>
        <ImportProgress title={t('imports.importing')} progress={progress} />
      </Screen>
    );
  }

  const header = (
    <Column gap="sm">
      {children}
      {visibleCandidates.length > 0 && (
        <Row justify="space-between">
          <GroupLabel title={t('imports.found', { count: visibleCandidates.length })} />
          <Button
            compact
            variant="text"
            label={t(isAllSelected ? 'imports.selectNone' : 'imports.selectAll')}
            disabled={!isAllSelected && newCandidates.length === 0}
            onPress={() =>
              setSelected(isAllSelected ? visibleCandidates : newCandidates, !isAllSelected)
            }
          />
        </Row>
      )}
    </Column>
  );
  const emptyState = query ? (
    <NoResults query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="account-search-outline"
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
    />
  );

  return (
    <Screen
      title={title}
      toolbar={
        candidates.length > 0 && (
          <SearchField placeholder={t('clients.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        <Button
          label={t('imports.import', { count: selectedCandidates.length })}
          disabled={selectedCandidates.length === 0}
          onPress={() => startImport(selectedCandidates)}
        />
      }
    >
      <List
        data={visibleCandidates}
        keyExtractor={(candidate) => candidate.key}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item: candidate }) => (
          <CandidateRow
            candidate={candidate}
            isSelected={isSelected(candidate)}
            onChange={(value) => setSelected([candidate], value)}
          />
        )}
      />
    </Screen>
  );
}
