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

const SOURCE = `(module
  (memory (export "memory") 1)

  ;; The means of four pixels. Weights add up to 256, so each channel's sum fits 16 bits.
  (func $mean (param $from i32) (param $stride i32) (param $tap i32) (param $end i32) (result v128)
    (local $even v128) (local $odd v128) (local $pixels v128) (local $weight v128) (local $low v128)
    (local.set $low (i16x8.splat (i32.const 255)))
    (local.set $even (local.tee $odd (i16x8.splat (i32.const 128))))
    (loop $taps
      (local.set $pixels (v128.load (local.get $from)))
      (local.set $weight (v128.load16_splat (local.get $tap)))
      (local.set $even (i16x8.add (local.get $even)
        (i16x8.mul (v128.and (local.get $pixels) (local.get $low)) (local.get $weight))))
      (local.set $odd (i16x8.add (local.get $odd)
        (i16x8.mul (i16x8.shr_u (local.get $pixels) (i32.const 8)) (local.get $weight))))
      (local.set $from (i32.add (local.get $from) (local.get $stride)))
      (local.set $tap (i32.add (local.get $tap) (i32.const 4)))
      (br_if $taps (i32.lt_u (local.get $tap) (local.get $end))))
    (v128.or
      (i16x8.shr_u (local.get $even) (i32.const 8))
      (v128.andnot (local.get $odd) (local.get $low))))

  (func (export "blendRows")
    (param $from i32) (param $stride i32) (param $tap i32) (param $end i32) (param $to i32)
    (local $x i32)
    (loop $columns
      (v128.store (i32.add (local.get $to) (local.get $x))
        (call $mean (i32.add (local.get $from) (local.get $x))
          (local.get $stride) (local.get $tap) (local.get $end)))
      (local.set $x (i32.add (local.get $x) (i32.const 16)))
      (br_if $columns (i32.lt_u (local.get $x) (local.get $stride)))))

  ;; Only the first of the four means is wanted, and the next store covers the rest.
  (func (export "narrowRow") (param $from i32) (param $taps i32) (param $to i32) (param $count i32)
    (loop $columns
      (v128.store (local.get $to)
        (call $mean (i32.add (local.get $from) (i32.load (local.get $taps))) (i32.const 4)
          (i32.load offset=4 (local.get $taps)) (i32.load offset=12 (local.get $taps))))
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
