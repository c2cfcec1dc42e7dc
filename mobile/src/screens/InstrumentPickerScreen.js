import Drum from 'lucide-react-native/icons/drum';
import { useState } from 'react';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { SplitView } from '../components/common/SplitView.js';
import { ParameterSlider } from '../components/controls/ParameterSlider.js';
import { KitBanners } from '../components/kit/KitBanners.js';
import { InstrumentBrowser } from '../components/pad/InstrumentBrowser.js';
import { PickerActions } from '../components/pad/PickerActions.js';
import { TuningCard } from '../components/pad/TuningCard.js';
import { useOriginalInstrumentId } from '../components/pad/useOriginalInstrumentId.js';
import { PADS_BY_ID } from '../constants/pads.js';
import { useCatalog, useKit } from '../hooks/stores.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';

const READING_STATE = { title: 'Reading instruments' };
const OFFLINE_STATE = {
  icon: Drum,
  title: 'No instruments yet',
  message: 'They are read from the module once it is connected.',
};

export function InstrumentPickerScreen({ navigation, route }) {
  const { padId } = route.params;
  const { isTablet } = useLayoutSize();
  const originalId = useOriginalInstrumentId(padId);
  const isOnline = useKit((kit) => kit.isOnline);
  const hasInstruments = useCatalog(({ instruments }) => instruments.length > 0);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  useScreenAwake();

  const levelSlider = <ParameterSlider id={`${padId}.level`} />;
  const actions = (
    <PickerActions padId={padId} originalId={originalId} onDone={() => navigation.goBack()} />
  );
  const footer = (
    <>
      {/* With the keyboard open, the results need the room. */}
      {!isSearchFocused && levelSlider}
      {actions}
    </>
  );
  const browser = hasInstruments ? (
    <InstrumentBrowser
      padId={padId}
      isSearchFocused={isSearchFocused}
      onSearchFocusChange={setIsSearchFocused}
    />
  ) : (
    <EmptyState {...(isOnline ? READING_STATE : OFFLINE_STATE)} />
  );

  return (
    <Screen footer={!isTablet && footer}>
      <ScreenHeader title="Choose instrument" overline={PADS_BY_ID[padId].name}>
        {isTablet && actions}
      </ScreenHeader>
      <KitBanners />
      {isTablet ? (
        <SplitView
          sidebar={
            <ScrollContent>
              <Card title="Balance">{levelSlider}</Card>
              <TuningCard padId={padId} />
            </ScrollContent>
          }
        >
          {browser}
        </SplitView>
      ) : (
        browser
      )}
    </Screen>
  );
}
