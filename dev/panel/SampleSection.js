import { addSampleSetlist } from '../samples/addSampleSetlist.js';

export function SampleSection({ device }) {
  async function loadSampleSetlist() {
    await addSampleSetlist(device);
    window.location.reload();
  }

  return (
    <section>
      <h2>Samples</h2>
      <button onClick={loadSampleSetlist}>Add a sample setlist and restart</button>
    </section>
  );
}
