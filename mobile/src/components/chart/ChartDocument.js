import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useLibrary } from '../../hooks/stageStores.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { ChartProblem } from './ChartProblem.js';

/**
 * One chart, or the reason why it cannot be shown, which `onPageCount` reports as 0 pages.
 * Key it by `chartId`. Other props go to the device's PdfView.
 */
export function ChartDocument({ chartId, onPageCount, ...viewProps }) {
  const { device, library } = useServices();
  const password = useLibrary(({ passwordsById }) => passwordsById[chartId]);
  const [uri, setUri] = useState(null);
  const [problem, setProblem] = useState(null);

  const showProblem = useStableCallback((reason) => {
    setProblem(reason === 'locked' && password ? 'wrongPassword' : reason);
    onPageCount(0);
  });

  useEffect(() => {
    library.findFileUri(chartId).then(
      (fileUri) => (fileUri ? setUri(fileUri) : showProblem('missing')),
      () => showProblem('missing'),
    );
  }, [library, chartId, showProblem]);

  function retryWithPassword(typedPassword) {
    library.setPassword(chartId, typedPassword);
    setProblem(null);
  }

  if (problem) return <ChartProblem problem={problem} onPassword={retryWithPassword} />;
  if (!uri) return null;
  return (
    <device.PdfView
      uri={uri}
      password={password}
      onLoad={onPageCount}
      onError={showProblem}
      {...viewProps}
    />
  );
}
