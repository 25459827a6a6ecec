export interface FrameGate {
  /** Runs `work` at once if none has run in this frame. Otherwise the latest waits for the next. */
  run: (work: () => void) => void;
  cancel: () => void;
}

/** A phone reports a finger up to 120 times a second, however far behind JavaScript is. */
export const oncePerFrame = (): FrameGate => {
  let closed = false;
  let waiting: (() => void) | null = null;
  const run = (work: () => void): void => {
    waiting = closed ? work : null;
    if (closed) return;
    closed = true;
    requestAnimationFrame(() => {
      closed = false;
      if (waiting) run(waiting);
    });
    work();
  };
  return { run, cancel: () => (waiting = null) };
};
