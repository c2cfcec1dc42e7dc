import { View } from 'react-native';
import { PADS } from '../../constants/pads.js';
import { useSelectedPadId } from '../../hooks/stores.js';
import { ScrollContent } from '../common/ScrollContent.js';
import { KitDiagram } from './KitDiagram.js';
import { PadRow } from './PadRow.js';

export function KitOverview({ onOpenPad }) {
  const selectedPadId = useSelectedPadId();
  return (
    <ScrollContent>
      <KitDiagram />
      <View>
        {PADS.map((pad) => (
          <PadRow key={pad.id} pad={pad} isSelected={pad.id === selectedPadId} onOpen={onOpenPad} />
        ))}
      </View>
    </ScrollContent>
  );
}
