import { afterEach, expect, test, vi } from 'vitest';
import { oncePerFrame } from '@/helpers/oncePerFrame';

afterEach(() => vi.unstubAllGlobals());

test('a burst runs its first and its last, and nothing runs after a cancel', () => {
  const callbacks = [];
  vi.stubGlobal('requestAnimationFrame', (next) => callbacks.push(next));
  const frame = () => callbacks.splice(0).forEach((next) => next());
  const ran = [];
  const gate = oncePerFrame();
  for (const step of [1, 2, 3]) gate.run(() => ran.push(step));
  expect(ran).toEqual([1]);
  frame();
  expect(ran).toEqual([1, 3]);
  gate.run(() => ran.push(4));
  gate.cancel();
  frame();
  gate.run(() => ran.push(5));
  expect(ran).toEqual([1, 3, 5]);
});
