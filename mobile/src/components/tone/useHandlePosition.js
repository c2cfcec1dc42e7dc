import { useLayoutEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../contexts/ServicesContext.js';
import { frequencyToX, gainToY } from './eqGeometry.js';

/** A band's point on the graph, as shared values that follow every change without rendering. */
export function useHandlePosition(frequencyId, gainId, graphWidth) {
  const { store } = useServices().buffer;
  const x = useSharedValue(frequencyToX(store.getState().values[frequencyId], graphWidth));
  const y = useSharedValue(gainToY(store.getState().values[gainId]));

  useLayoutEffect(() => {
    function moveTo(values) {
      x.set(frequencyToX(values[frequencyId], graphWidth));
      y.set(gainToY(values[gainId]));
    }
    moveTo(store.getState().values);
    return store.subscribe(({ values }, previous) => {
      if ([frequencyId, gainId].some((id) => values[id] !== previous.values[id])) moveTo(values);
    });
  }, [store, frequencyId, gainId, graphWidth, x, y]);

  return { x, y };
}
