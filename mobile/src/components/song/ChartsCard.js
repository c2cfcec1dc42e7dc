import FileMusic from 'lucide-react-native/icons/file-music';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useMediaItems, useSongField } from '../../hooks/stageStores.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { FieldError } from '../common/FieldError.js';
import { Caption } from '../common/typography.js';
import { RecordDialog } from '../setlist/RecordDialog.js';
import { AttachmentRow } from './AttachmentRow.js';

export function ChartsCard({ draft }) {
  const dialogs = useDialogs();
  const { value: chartIds, error } = useSongField(draft, 'chartIds');
  const charts = useMediaItems('pdf');

  async function addChart() {
    const chartId = await dialogs.open(RecordDialog, {
      title: 'Add chart',
      icon: FileMusic,
      records: charts.filter(({ id }) => !chartIds.includes(id)),
      emptyText: 'There is no chart to add. Import PDFs in the Library first.',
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
