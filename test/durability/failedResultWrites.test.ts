import { parseResultForm } from '../../src/domain/setup/resultForm';
import { addResult, updateResult } from '../../src/state/actions/resultActions';
import { describeFailedWrites, launchRepeatableStores } from '../support/failedWrites';
import { buildResultForm, SHOOTOUT_FIELDS } from '../support/resultForms';

const CUP_RESULT = parseResultForm(buildResultForm({ ...SHOOTOUT_FIELDS, competition: 'Cup' }));

function createResultFixture() {
  const stores = launchRepeatableStores();
  return { stores, gameId: addResult(stores, parseResultForm(buildResultForm())).id };
}

describeFailedWrites(
  {
    'adding a result to a new competition': ({ stores }) => addResult(stores, CUP_RESULT),
    'editing a result': ({ stores, gameId }) => updateResult(stores, gameId, CUP_RESULT),
  },
  createResultFixture,
);
