import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../common/Button.js';
import { Fill, Row } from '../common/layout.js';

/** `actions` comes from useSongActions. */
export function AddSongButtons({ actions, style }) {
  return (
    <Row style={style}>
      <Fill>
        <Button variant="tinted" icon={Plus} label="Add song" onPress={actions.addNewSong} />
      </Fill>
      <Fill>
        <Button
          variant="tinted"
          icon={ListPlus}
          label="Reuse a song"
          onPress={actions.addExistingSong}
        />
      </Fill>
    </Row>
  );
}
