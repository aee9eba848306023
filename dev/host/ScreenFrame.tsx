import {useEffect, useRef, type PropsWithChildren} from 'react';

interface Props {
  name: string;
  /** A screen under a sheet can still be seen; one under a screen can't. */
  isVisible: boolean;
  isInFront: boolean;
}

/** Holds one screen. In front it has the focus, where it last was. */
export const ScreenFrame = ({
  name,
  isVisible,
  isInFront,
  children,
}: PropsWithChildren<Props>) => {
  const frame = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    for (const element of [lastFocused.current, frame.current]) {
      if (isInFront && !frame.current?.contains(document.activeElement)) {
        element?.focus({preventScroll: true});
      }
    }
  }, [isInFront]);
  return (
    <div
      ref={frame}
      className={isVisible ? 'screen' : 'screen covered'}
      data-screen={name}
      data-front={isInFront || undefined}
      tabIndex={-1}
      inert={!isInFront}
      aria-hidden={!isInFront || undefined}
      onFocus={({target, currentTarget}) => {
        if (currentTarget.contains(target)) {
          lastFocused.current = target;
        }
      }}>
      {children}
    </div>
  );
};
