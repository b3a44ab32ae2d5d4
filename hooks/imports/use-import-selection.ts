import { useState } from 'react';

import type { ImportCandidate } from '@/lib/imports/candidates';

interface ImportSelection {
  isSelected: (candidate: ImportCandidate) => boolean;
  setSelected: (candidates: ImportCandidate[], isSelected: boolean) => void;
}

/** New candidates start selected, duplicates start unselected, and linked ones never are. */
export function useImportSelection(): ImportSelection {
  const [choicesByKey, setChoicesByKey] = useState(new Map<string, boolean>());
  return {
    isSelected: ({ key, status }) =>
      status !== 'linked' && (choicesByKey.get(key) ?? status === 'new'),
    setSelected(candidates, isSelected) {
      const newChoices = new Map(choicesByKey);
      for (const { key, status } of candidates) {
        // Only deviations from the default are stored, so a saved candidate becomes unselected.
        if (isSelected && status === 'new') newChoices.delete(key);
        else newChoices.set(key, isSelected);
      }
      setChoicesByKey(newChoices);
    },
  };
}
