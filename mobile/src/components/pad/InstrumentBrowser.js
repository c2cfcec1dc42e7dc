import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalog, usePadInstrument } from '../../hooks/stores.js';
import { createInstrumentSearch } from '../../utils/instrumentSearch.js';
import { ChipBar } from '../common/ChipBar.js';
import { DenseList } from '../common/DenseList.js';
import { EmptyState } from '../common/EmptyState.js';
import { Fill } from '../common/layout.js';
import { SearchField } from '../common/SearchField.js';
import { InstrumentRow } from './InstrumentRow.js';

const PERSONAL_GROUPS = [
  {
    id: 'favouriteInstrumentIds',
    name: 'Favourites',
    empty: {
      icon: Star,
      title: 'No favourites yet',
      message: 'Tap the star beside a sound to keep it here.',
    },
  },
  {
    id: 'recentInstrumentIds',
    name: 'Recent',
    empty: {
      icon: History,
      title: 'Nothing tried yet',
      message: 'The last sounds you load are listed here.',
    },
  },
];

const NO_MATCHES = {
  icon: Search,
  title: 'No instrument found',
  message: 'Try fewer or shorter words.',
};

/** Search, categories and the list of instruments. It opens on the pad's current instrument. */
export function InstrumentBrowser({ padId, isSearchFocused, onSearchFocusChange }) {
  const { preferences } = useServices();
  const instruments = useCatalog((catalog) => catalog.instruments);
  const instrumentsById = useCatalog((catalog) => catalog.instrumentsById);
  const loadedInstrument = usePadInstrument(padId);
  const search = useMemo(() => createInstrumentSearch(instruments), [instruments]);
  const categories = [...new Set(instruments.map(({ category }) => category))];
  const groupOptions = [...PERSONAL_GROUPS, ...categories.map((name) => ({ id: name, name }))];

  // A group's members are fixed when it is opened, so that rows never move under a finger.
  function readGroup(id) {
    const personalGroup = PERSONAL_GROUPS.find((candidate) => candidate.id === id);
    if (!personalGroup)
      return { id, members: instruments.filter(({ category }) => category === id) };
    const memberIds = preferences.store.getState()[id];
    const members = memberIds.map((memberId) => instrumentsById.get(memberId)).filter(Boolean);
    return { ...personalGroup, members };
  }

  const [group, setGroup] = useState(() => readGroup(loadedInstrument?.category ?? categories[0]));
  // Null while a group is shown. An empty search lists every instrument.
  const [query, setQuery] = useState(null);
  const [listHeight, setListHeight] = useState(0);
  const isSearching = query !== null;
  const listed = isSearching ? search(query) : group.members;

  function beginSearch() {
    setQuery(query ?? '');
    onSearchFocusChange(true);
  }

  function selectGroup(id) {
    Keyboard.dismiss();
    setQuery(null);
    setGroup(readGroup(id));
  }

  return (
    <>
      <SearchField
        label="Search instruments"
        placeholder={`Search ${instruments.length} instruments`}
        value={query ?? ''}
        onChangeText={setQuery}
        onFocus={beginSearch}
        onBlur={() => onSearchFocusChange(false)}
      />
      <ChipBar
        label="Category"
        options={groupOptions}
        selectedId={isSearching ? null : group.id}
        onSelect={selectGroup}
      />
      <Fill onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}>
        {listHeight > 0 && (
          <DenseList
            initialHeight={listHeight}
            items={listed}
            scrollKey={isSearching ? `search ${query}` : group.id}
            anchorIndex={isSearching ? 0 : listed.indexOf(loadedInstrument)}
            // Each keystroke replaces every row. A drag of the list ends the typing.
            hasOverscan={!isSearchFocused}
            onScrollBeginDrag={() => Keyboard.dismiss()}
            renderRow={(instrument) => <InstrumentRow padId={padId} instrument={instrument} />}
            ListEmptyComponent={<EmptyState {...(isSearching ? NO_MATCHES : group.empty)} />}
          />
        )}
      </Fill>
    </>
  );
}
