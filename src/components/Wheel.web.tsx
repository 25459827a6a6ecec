import type { ReactElement, ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { holdCamera, holdZoom, zoomAround } from '@/helpers/camera';
import type { Viewport } from '@/hooks/useViewport';

/** Scrolls with the wheel, and zooms with Ctrl held, which is also how a trackpad's pinch arrives. */
export const Wheel = ({
  viewport: { scene, wanted, moveTo },
  children,
}: {
  viewport: Viewport;
  children: ReactNode;
}): ReactElement => {
  const ref = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = ref.current;
    if (!element) return;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const from = holdCamera(
        { x: wanted.x.get(), y: wanted.y.get(), zoom: wanted.zoom.get() },
        scene,
      );
      const { left, top } = element.getBoundingClientRect();
      const focus = { x: event.clientX - left, y: event.clientY - top };
      moveTo(
        event.ctrlKey
          ? zoomAround(
              from,
              focus,
              holdZoom(from.zoom * Math.exp(-event.deltaY / 200), scene),
            )
          : { ...from, x: from.x - event.deltaX, y: from.y - event.deltaY },
      );
    };
    // React's own wheel listeners are passive, and cannot stop the page from zooming.
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [scene, wanted, moveTo]);

  return (
    <div ref={ref} style={{ position: 'absolute', inset: 0 }}>
      {children}
    </div>
  );
};
