import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FAMILIES } from '@/constants/typography';
import { createAppStores, type AppStores } from '@/context/app-stores';
import type { Database } from '@/database/connection';
import { NewerSchemaError } from '@/database/migrations/run-migrations';
import { openAppDatabase } from '@/services/app-database';
import type { AppServices } from '@/services/app-services';
import { loadSettings } from '@/services/settings-storage';

export type OpenFailure = 'newerVersion' | 'unreadable';
type OpenResult = { ok: true; database: Database } | { ok: false; failure: OpenFailure };

const FONT_SOURCES = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.semiBold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
};

async function tryOpenDatabase(services: AppServices): Promise<OpenResult> {
  try {
    return { ok: true, database: await openAppDatabase(services) };
  } catch (error) {
    return {
      ok: false,
      failure: error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable',
    };
  }
}

/** Loads the fonts, settings and database behind the splash screen. Returns null until then. */
export function useStartup(services: AppServices) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [stores, setStores] = useState<AppStores | null>(null);
  const [openResult, setOpenResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    void loadSettings(services.settingsStorage).then(createAppStores).then(setStores);
    void tryOpenDatabase(services).then(setOpenResult);
  }, [services]);

  const isReady = (areFontsLoaded || fontError !== null) && stores !== null && openResult !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  /** Rejects when the database still does not open. */
  async function reopenDatabase() {
    setOpenResult({ ok: true, database: await openAppDatabase(services) });
  }

  return isReady ? { stores, openResult, reopenDatabase } : null;
}
