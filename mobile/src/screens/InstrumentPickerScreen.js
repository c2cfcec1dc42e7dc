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
import { PADS_BY_ID } from '../constants/pads.js';
import { useCatalog, useKit } from '../hooks/stores.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';

export function InstrumentPickerScreen({ navigation, route }) {
  const { padId } = route.params;
  const { isTablet } = useLayoutSize();
  const slot = useKit((kit) => kit.slot);
  const hasInstruments = useCatalog(({ instruments }) => instruments.length > 0);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  useScreenAwake();

  const levelSlider = <ParameterSlider id={`${padId}.level`} />;
  // Keyed by slot, so that "Back to" never offers another kit's instrument.
  const actions = <PickerActions key={slot} padId={padId} onDone={() => navigation.goBack()} />;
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
    <EmptyState title="Reading instruments" />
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
