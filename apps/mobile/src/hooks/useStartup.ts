import { openDatabase, type Services } from '@starwend/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';

import { useDeviceServices } from '../providers/services';
import { fontAssets } from '../theme';
import { getSettingsQueryOptions } from './useSettings';

/** Loads what the first screen needs: the fonts, the settings and the migrated database. */
export function useStartup() {
  const deviceServices = useDeviceServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['startup'],
    queryFn: async (): Promise<Services> => {
      await Promise.all([
        loadFonts(fontAssets),
        queryClient.query(getSettingsQueryOptions(deviceServices)),
      ]);
      const database = await openDatabase(await deviceServices.openSqlConnection());
      return { ...deviceServices, database };
    },
    // "static" exempts the query from invalidation, which would open a second connection.
    staleTime: 'static',
    structuralSharing: false,
  });
}
