// The inner loops of `averageAreas`. WebAssembly weighs sixteen bytes at once, and JavaScript two.
import compile from 'watr/compile';

/** Every argument but a count is an address or a distance in `memory`, in bytes. */
interface Weighing {
  memory: WebAssembly.Memory;
  /** Fills `to` with the mean of rows `stride` apart, by the weights from `tap` to before `end`. */
  blendRows: (
    from: number,
    stride: number,
    tap: number,
    end: number,
    to: number,
  ) => void;
  /** Writes `count` pixels. Each has a record in `taps`: its first pixel, and its weights' start. */
  narrowRow: (from: number, taps: number, to: number, count: number) => void;
}

/** Both functions read and write up to this far past the end of a row. */
export const OVERRUN = 16;

const SET_UP = `
  (local $at i32) (local $next i32) (local $low v128) (local $half v128)
  (local $even v128) (local $odd v128) (local $pixels v128) (local $weight v128)
  (local.set $low (i16x8.splat (i32.const 255)))
  (local.set $half (i16x8.splat (i32.const 128)))`;

/**
 * Stores at `$to` the means of the four pixels at `$at` and those `$stride` apart, by the weights
 * from `$next` to before `$end`. These add up to 256, so each channel's sum fits 16 bits.
 * It is text and not a function, because the calls would take a good part of the time.
 */
const STORE_MEANS = `
  (local.set $even (local.tee $odd (local.get $half)))
  (loop $taps
    (local.set $pixels (v128.load (local.get $at)))
    (local.set $weight (v128.load16_splat (local.get $next)))
    (local.set $even (i16x8.add (local.get $even)
      (i16x8.mul (v128.and (local.get $pixels) (local.get $low)) (local.get $weight))))
    (local.set $odd (i16x8.add (local.get $odd)
      (i16x8.mul (i16x8.shr_u (local.get $pixels) (i32.const 8)) (local.get $weight))))
    (local.set $at (i32.add (local.get $at) (local.get $stride)))
    (local.set $next (i32.add (local.get $next) (i32.const 4)))
    (br_if $taps (i32.lt_u (local.get $next) (local.get $end))))
  (v128.store (local.get $to) (v128.or
    (i16x8.shr_u (local.get $even) (i32.const 8))
    (v128.andnot (local.get $odd) (local.get $low))))`;

const SOURCE = `(module
  (memory (export "memory") 1)

  (func (export "blendRows")
    (param $from i32) (param $stride i32) (param $tap i32) (param $end i32) (param $to i32)
    (local $stop i32) ${SET_UP}
    (local.set $stop (i32.add (local.get $from) (local.get $stride)))
    (loop $columns
      (local.set $at (local.get $from))
      (local.set $next (local.get $tap))
      ${STORE_MEANS}
      (local.set $to (i32.add (local.get $to) (i32.const 16)))
      (local.set $from (i32.add (local.get $from) (i32.const 16)))
      (br_if $columns (i32.lt_u (local.get $from) (local.get $stop)))))

  ;; Only the first of the four means is wanted, and the next store covers the rest.
  (func (export "narrowRow") (param $from i32) (param $taps i32) (param $to i32) (param $count i32)
    (local $stride i32) (local $end i32) ${SET_UP}
    (local.set $stride (i32.const 4))
    (loop $columns
      (local.set $at (i32.add (local.get $from) (i32.load (local.get $taps))))
      (local.set $next (i32.load offset=4 (local.get $taps)))
      (local.set $end (i32.load offset=12 (local.get $taps)))
      ${STORE_MEANS}
      (local.set $to (i32.add (local.get $to) (i32.const 4)))
      (local.set $taps (i32.add (local.get $taps) (i32.const 8)))
      (br_if $columns (local.tee $count (i32.sub (local.get $count) (i32.const 1)))))))`;

let loaded: Weighing | undefined;

/** With at least `bytes` of memory. */
export const weighingWith = (bytes: number): Weighing => {
  loaded ??= new WebAssembly.Instance(new WebAssembly.Module(compile(SOURCE)))
    .exports as WebAssembly.Exports & Weighing;
  const lacking = bytes - loaded.memory.buffer.byteLength;
  if (lacking > 0) loaded.memory.grow(Math.ceil(lacking / 2 ** 16));
  return loaded;
};
