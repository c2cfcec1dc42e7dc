import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { ModuleList } from '../components/connect/ModuleList.js';
import { RadioProblem } from '../components/connect/RadioProblem.js';
import { Welcome } from '../components/connect/Welcome.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useDiscovery } from '../hooks/stores.js';

export function ConnectScreen({ navigation }) {
  const { link } = useServices();
  const radioState = useDiscovery((state) => state.radioState);
  // It is the first screen, and also opens over any other to reconnect.
  const isFirstScreen = !navigation.canGoBack();

  function leaveScreen() {
    if (!navigation.isFocused()) return;
    if (isFirstScreen) navigation.replace('Tabs');
    else navigation.goBack();
  }

  function openFirmware() {
    if (!navigation.isFocused()) return;
    if (isFirstScreen) navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Firmware' }] });
    else navigation.popTo('Firmware');
  }

  function handleConnected() {
    if (link.store.getState().mode === 'bootLoader') openFirmware();
    else leaveScreen();
  }

  return (
    <Screen
      footer={<Button variant="link" label="Continue without module" onPress={leaveScreen} />}
    >
      {!isFirstScreen && <ScreenHeader title="Connect" />}
      <ScrollContent>
        {isFirstScreen && <Welcome />}
        {radioState === 'ready' && <ModuleList onConnected={handleConnected} />}
        {radioState !== 'ready' && radioState !== 'unknown' && (
          <RadioProblem radioState={radioState} />
        )}
      </ScrollContent>
    </Screen>
  );
}
