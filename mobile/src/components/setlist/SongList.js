import { useState } from 'react';
import { Platform } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { COLUMN_STYLE, FILL_STYLE } from '../common/layout.js';
import { SongRow } from './SongRow.js';

const PLATFORM_PROPS = Platform.select({
  web: {
    // The list's own gesture would take the pointer from the drag.
    enabled: false,
    activationDistance: 5,
    // A row's offset is measured once, so neither scrolling nor estimated spacers may shift it.
    style: { position: 'static', transform: 'none' },
    disableVirtualization: true,
  },
});
// The library's default spring is overdamped, and a drop counts only once it has settled.
const DROP_SPRING = { mass: 0.2, stiffness: 500, damping: 20 };

export function SongList({ songs, actions }) {
  // The order after a drop, shown until it has been stored.
  const [droppedSongs, setDroppedSongs] = useState(null);
  const rows = (droppedSongs ?? songs).map(toRow);

  async function handleDragEnd({ from, to, data }) {
    if (from === to) return;
    setDroppedSongs(data.map(({ song }) => song));
    await actions.moveSong(rows[from].song, rows[to].song);
    setDroppedSongs(null);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={rows}
        keyExtractor={({ song }) => song.id}
        renderItem={({ item, drag, isActive }) => (
          <SongRow row={item} actions={actions} isDragging={isActive} onDragStart={drag} />
        )}
        onDragEnd={handleDragEnd}
        animationConfig={DROP_SPRING}
        windowSize={5}
        containerStyle={FILL_STYLE}
        contentContainerStyle={CONTENT_STYLE}
        {...PLATFORM_PROPS}
      />
    </GestureHandlerRootView>
  );
}

function toRow(song, index, songs) {
  return { song, index, previousSong: songs[index - 1], nextSong: songs[index + 1] };
}

const CONTENT_STYLE = { ...COLUMN_STYLE, maxWidth: '100%' };
