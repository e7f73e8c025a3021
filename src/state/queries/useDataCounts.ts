import { selectDataCounts, type DataCounts } from '../../database/queries/backupQueries';
import { useFocusedQuery } from './useFocusedQuery';

export function useDataCounts(): DataCounts {
  return useFocusedQuery(selectDataCounts);
}
