import {useState, useSyncExternalStore} from 'react';
import type {Server} from '../browser/server';
import {setup} from '../browser/setup';
import {switches} from '../browser/switches';
import {CANNED_NAMES, cannedUri} from '../stand-ins/cannedProbe';
import {DEFAULT_SWITCHES, type DevControls, type Switches} from '../switches';
import {FolderFiles} from './FolderFiles';
import {SwitchPanel} from './SwitchPanel';

interface Props {
  server: Server;
  controls: DevControls;
}

const changedCount = (values: Switches) =>
  (Object.keys(DEFAULT_SWITCHES) as (keyof Switches)[]).filter(
    key => values[key] !== DEFAULT_SWITCHES[key],
  ).length;

/** Samples and switches. It stands below the app's frame, never over it. */
export const DevBar = ({server, controls}: Props) => {
  const [isOpen, setOpen] = useState(false);
  const values = useSyncExternalStore(switches.subscribe, switches.get);
  const changed = changedCount(values);
  const openInPlace = (uri: string) => controls.openInPlace([uri]);
  const samples = setup.probeProblem
    ? CANNED_NAMES.map(name => ({
        label: name,
        open: () => openInPlace(cannedUri(name)),
      }))
    : setup.samples.map(({name, label}) => ({
        label,
        open: () => controls.openSample(name),
      }));
  return (
    <aside className="dev-bar" aria-label="Development tools">
      {setup.probeProblem && (
        <details className="canned">
          <summary>
            Canned probe: the samples are made up, and your files can't be read.
          </summary>
          <pre>{setup.probeProblem}</pre>
        </details>
      )}
      <div className="strip">
        <div className="samples" role="group" aria-label="Samples">
          {setup.hasFolders && (
            <FolderFiles server={server} onChoose={openInPlace} />
          )}
          <span>Samples</span>
          {samples.map(({label, open}) => (
            <button key={label} onClick={open}>
              {label}
            </button>
          ))}
        </div>
        <button
          className={changed > 0 ? 'changed' : undefined}
          aria-expanded={isOpen}
          onClick={() => setOpen(!isOpen)}>
          Switches{changed > 0 && ` (${changed})`}
        </button>
      </div>
      {isOpen && <SwitchPanel values={values} controls={controls} />}
    </aside>
  );
};
