import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Info from 'lucide-react-native/icons/info';
import { useServices } from '../../contexts/ServicesContext.js';
import { usePerform } from '../../hooks/stageStores.js';
import { useCatalog, useLink } from '../../hooks/stores.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { OfflineBanner } from '../connect/OfflineBanner.js';

/** Says how the module differs from what the song asks for, if it does. */
export function ModuleNotice({ song }) {
  const { performSession } = useServices();
  const isOnline = useLink(({ mode }) => mode === 'ready');
  const loadStatus = usePerform((session) => session.loadStatus);
  const resetCount = useCatalog(({ slots }) => slots[song.kitSlot - 1]?.resetCount ?? null);
  const hasKit = song.kitSlot !== null;

  if (!isOnline) {
    const kitState = loadStatus === 'interrupted' ? '' : 'Kit not loaded. ';
    return <OfflineBanner consequence={`${kitState}The click is silent here.`} />;
  }
  if (loadStatus === 'interrupted' || loadStatus === 'notLoaded') {
    const failure = hasKit ? 'Kit not loaded for this song.' : 'Click not loaded for this song.';
    return (
      <Banner
        icon={Bluetooth}
        message={loadStatus === 'notLoaded' ? failure : 'Module reconnected.'}
      >
        <Button
          variant="tinted"
          label={hasKit ? 'Load kit' : 'Load click'}
          onPress={() => performSession.reloadSong()}
        />
      </Banner>
    );
  }
  if (!hasKit) return <Banner icon={Info} message="No kit is set, so the current kit stays." />;

  // A kit that was chosen before any connection has no count, so any reset is reported.
  if (resetCount === null || resetCount === (song.kitResetCount ?? 0)) return null;
  const timing = song.kitResetCount === null ? '' : ' after you chose it';
  return <Banner icon={Info} message={`This kit was reset to factory${timing}.`} />;
}
