import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_900Black } from '@expo-google-fonts/montserrat/900Black';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { fonts } from '../constants/theme.js';

const FONT_ASSETS = {
  [fonts.regular]: Montserrat_500Medium,
  [fonts.bold]: Montserrat_700Bold,
  [fonts.heavy]: Montserrat_900Black,
};

/** Loads fonts and stored data. `status` is `loading`, `ready` or `failed`. */
export function useStartup({ loadStoredData }) {
  const [{ status, error }, setResult] = useState({ status: 'loading' });

  useEffect(() => {
    if (status !== 'loading') return;
    Promise.all([loadAsync(FONT_ASSETS), loadStoredData()]).then(
      () => setResult({ status: 'ready' }),
      (cause) => setResult({ status: 'failed', error: cause }),
    );
  }, [status, loadStoredData]);

  return { status, error, retry: () => setResult({ status: 'loading' }) };
}
