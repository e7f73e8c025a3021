import { useState } from 'react';
import {
  findCompetitionError,
  isTeamPlayingItself,
} from '../../domain/competitions/gameCompetition';
import { findResultErrors, type ResultErrors } from '../../domain/setup/resultErrors';
import { parseResultForm, type ResultFields, type ResultForm } from '../../domain/setup/resultForm';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useCompetitions } from '../../state/queries/useCompetitions';

export interface ResultFormState {
  form: ResultForm;
  /** False until the form differs from the one that it was opened or reset with. */
  isEdited: boolean;
  /** Null until the user tries to save. */
  errors: ResultErrors | null;
  competitionError: string | null;
  updateForm(changes: Partial<ResultForm>): void;
  resetForm(form: ResultForm): void;
  /** Returns the fields to save. If there is an error, shows it and returns null. */
  submitForm(): ResultFields | null;
}

export function useResultForm(createInitialForm: () => ResultForm): ResultFormState {
  const competitions = useCompetitions();
  const [initialForm, setInitialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findResultErrors(form);
  // A team that plays itself is reported beside the names.
  const competitionError = isTeamPlayingItself(form)
    ? null
    : findCompetitionError(form, competitions);
  const isEdited = form !== initialForm;
  useDiscardGuard(isEdited);

  return {
    form,
    isEdited,
    errors: isSubmitted ? errors : null,
    competitionError,
    updateForm(changes) {
      setForm((currentForm) => ({ ...currentForm, ...changes }));
    },
    resetForm(nextForm) {
      setInitialForm(nextForm);
      setForm(nextForm);
      setIsSubmitted(false);
    },
    submitForm() {
      setIsSubmitted(true);
      const isValid = [competitionError, ...Object.values(errors)].every((error) => error === null);
      return isValid ? parseResultForm(form) : null;
    },
  };
}
