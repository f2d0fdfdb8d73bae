import {useState, useSyncExternalStore, type ComponentType} from 'react';
import type {SectionProps} from './parts';
import './panel.css';

/** Every file in sections/, in name order. */
const SECTIONS = import.meta.glob<ComponentType<SectionProps>>(
  './sections/*.tsx',
  {eager: true, import: 'default'},
);

const WIDE = window.matchMedia('(min-width: 800px)');

function followWidth(onChange: () => void) {
  WIDE.addEventListener('change', onChange);
  return () => WIDE.removeEventListener('change', onChange);
}

/** Beside the phone on a wide window, and behind a handle on a narrow one. */
export function Panel({simulator}: SectionProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useSyncExternalStore(followWidth, () => WIDE.matches);
  return (
    <>
      {!isWide && (
        <button
          className="handle"
          aria-label="Development tools"
          aria-expanded={isOpen}
          onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? 'close' : 'dev'}
        </button>
      )}
      {(isWide || isOpen) && (
        <div className="sections">
          {Object.entries(SECTIONS).map(([file, Section]) => (
            <Section key={file} simulator={simulator} />
          ))}
        </div>
      )}
    </>
  );
}
