import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hall } from '../../domain/show/hall';
import { buildIdentityKey } from '../../domain/show/identityKey';

export type HallSelection = ReturnType<typeof useHallSelection>;

function findNameError(name: string, halls: readonly Hall[]) {
  if (name === '') return 'required';
  const key = buildIdentityKey(name);
  return halls.some((hall) => buildIdentityKey(hall.name) === key) ? 'duplicate' : null;
}

/** Holds the hall that receives the plan: one of `halls`, or a new one when `hall` is undefined. */
export function useHallSelection(halls: readonly Hall[], initialHallId: string | null) {
  const { t } = useTranslation();
  const [hallId, setHallId] = useState(initialHallId);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const hall = halls.find(({ id }) => id === hallId);
  const defaultName = halls.length === 0 ? t('planImport.defaultHallName') : '';
  const newHallName = (typedName ?? defaultName).trim();
  const nameError = findNameError(newHallName, halls);

  /** Returns null, and displays the error, when the name of a new hall is invalid. */
  function validateHallName(): string | null {
    if (hall) return hall.name;
    setIsErrorVisible(nameError !== null);
    return nameError ? null : newHallName;
  }

  return {
    hall,
    newHallName,
    hasTypedName: !hall && Boolean(typedName),
    errorMessage: isErrorVisible && nameError ? t(`planImport.nameErrors.${nameError}`) : undefined,
    setHallId,
    setTypedName,
    validateHallName,
  };
}
