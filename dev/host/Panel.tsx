import {useEffect, useRef, useState, type PropsWithChildren} from 'react';

interface Props {
  kind: 'sheet' | 'menu';
  isInFront: boolean;
  onDismiss(): void;
}

/** A sheet or the side menu, over a scrim. A sheet goes by its title. */
export const Panel = ({
  kind,
  isInFront,
  onDismiss,
  children,
}: PropsWithChildren<Props>) => {
  const panel = useRef<HTMLDivElement>(null);
  const [title, setTitle] = useState<string>();
  useEffect(
    () => setTitle(panel.current?.querySelector('h1')?.textContent),
    [],
  );
  return (
    <div
      className="layer"
      inert={!isInFront}
      aria-hidden={!isInFront || undefined}>
      <div className="scrim" onClick={onDismiss} />
      <div
        ref={panel}
        className={kind}
        role="dialog"
        aria-modal
        aria-label={kind === 'menu' ? 'Menu' : title}>
        {children}
      </div>
    </div>
  );
};
