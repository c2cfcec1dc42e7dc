import { useDialogs } from '../../contexts/DialogContext.js';
import { useSongField } from '../../hooks/stageStores.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { FieldError } from '../common/FieldError.js';
import { Caption } from '../common/typography.js';
import { AttachmentRow } from './AttachmentRow.js';
import { MediaDialog } from './MediaDialog.js';

export function ChartsCard({ draft }) {
  const dialogs = useDialogs();
  const { value: chartIds, error } = useSongField(draft, 'chartIds');

  async function addChart() {
    const chartId = await dialogs.open(MediaDialog, {
      title: 'Add chart',
      kind: 'pdf',
      excludedIds: chartIds,
    });
    if (chartId) draft.addChart(chartId);
  }

  return (
    <Card title="Charts" accessory={<Button variant="link" label="Add chart" onPress={addChart} />}>
      {chartIds.length === 0 && <Caption>No charts yet.</Caption>}
      {chartIds.map((chartId, index) => (
        <AttachmentRow
          key={chartId}
          mediaId={chartId}
          onMoveUp={index > 0 ? () => draft.moveChart(chartId, chartIds[index - 1]) : null}
          onRemove={() => draft.removeChart(chartId)}
        />
      ))}
      <FieldError message={error} />
    </Card>
  );
}
