import { useState } from 'react';
import { FaultsSection } from './FaultsSection.js';
import { MailSection } from './MailSection.js';
import { ModuleSection } from './ModuleSection.js';
import { SampleSection } from './SampleSection.js';
import './panel.css';

/** Puts the virtual module's panel beside the app, or in a drawer on a narrow window. */
export function RigShell({ rig, device, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div className="rig-shell">
      <div className="rig-app">{children}</div>
      <aside className="rig-drawer" data-open={isOpen} aria-label="Virtual module">
        <button className="rig-handle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          Virtual module
        </button>
        <div className="rig-panel">
          <ModuleSection module={rig.module} />
          <FaultsSection module={rig.module} radio={rig.radio} />
          <SampleSection device={device} />
          <MailSection />
        </div>
      </aside>
    </div>
  );
}
